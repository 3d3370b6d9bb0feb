import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import type { Dependencies } from '../context.js';
import { idSchema } from '../http/schemas.js';

/** Provides a command's dependencies and prints the text that the command returns. */
export type CommandRunner = (
  executeAction: (dependencies: Dependencies) => Promise<string>,
) => Promise<void>;

/** `message` replaces the schema's own error message. */
export function createArgumentParser<Output>(
  schema: z.ZodType<Output>,
  message?: string,
): (value: string) => Output {
  return value => {
    const result = schema.safeParse(value);
    if (!result.success) {
      throw new InvalidArgumentError(message ?? result.error.issues[0]?.message ?? '');
    }
    return result.data;
  };
}

export const parseId = createArgumentParser(idSchema, 'Use a UUID, as list-pending prints it.');
