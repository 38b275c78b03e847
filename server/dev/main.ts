import { runProgram, stopOnSignal } from '../src/cli/process.js';
import { startDevServer } from './dev-server.js';

runProgram(async () => stopOnSignal(await startDevServer()));
