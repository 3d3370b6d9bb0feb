import { runBackOffice } from '../src/cli/backOfficeProgram.js';
import { loadDevConfig } from './environment.js';

// npm runs a script in the package's directory. File arguments are relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
await runBackOffice(loadDevConfig);
