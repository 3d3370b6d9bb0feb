import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createBackOfficeProgram } from '../src/cli/backOfficeProgram.js';
import { dependencies, environment } from './testServer.js';

/** Runs a CLI command against the test server's database and returns its output. */
export async function runBackOffice(...commandArguments) {
  let output;
  const program = createBackOfficeProgram(async runCommand => {
    output = await runCommand(dependencies);
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return output;
}

export function createTemporaryPath() {
  return path.join(environment.STORAGE_DIRECTORY, randomUUID());
}

export async function writeTemporaryFile(content) {
  const filePath = createTemporaryPath();
  await writeFile(filePath, content);
  return filePath;
}
