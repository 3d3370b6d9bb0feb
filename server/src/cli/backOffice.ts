import { parseConfig } from '../config.js';
import { runBackOffice } from './backOfficeProgram.js';

await runBackOffice(() => parseConfig(process.env));
