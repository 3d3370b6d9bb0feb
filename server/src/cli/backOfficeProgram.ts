import { Command } from 'commander';
import type { Config } from '../config.js';
import { closeDependencies, createDependencies } from '../dependencies.js';
import { exitWithStartupError } from '../startupError.js';
import { addCatalogCommands } from './catalogCommands.js';
import type { CommandRunner } from './commandSupport.js';
import { addDecisionCommands } from './decisionCommands.js';
import { addMarkingCommands } from './markingCommands.js';

export function createBackOfficeProgram(runCommand: CommandRunner): Command {
  const program = new Command('back-office').description("The awarding body's side of Invigil.");
  addDecisionCommands(program, runCommand);
  addCatalogCommands(program, runCommand);
  addMarkingCommands(program, runCommand);
  return program;
}

/** Runs the command in `process.argv`. `--help` works without a configuration. */
export async function runBackOffice(loadConfig: () => Config): Promise<void> {
  const program = createBackOfficeProgram(async executeAction => {
    const dependencies = await createDependencies(loadConfig());
    console.log(await executeAction(dependencies));
    await closeDependencies(dependencies);
  });
  await program.parseAsync().catch(exitWithStartupError);
}
