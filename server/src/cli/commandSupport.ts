import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import type { Dependencies } from '../context.js';
import { idSchema } from '../http/schemas.js';

/** Provides a command's dependencies and prints the text that the command returns. */
export type CommandRunner = (
  runCommand: (dependencies: Dependencies) => Promise<string>,
) => Promise<void>;

export function createArgumentParser<Output>(schema: z.ZodType<Output>): (value: string) => Output {
  return value => {
    const result = schema.safeParse(value);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    }
    return result.data;
  };
}

export const parseId = createArgumentParser(idSchema);
