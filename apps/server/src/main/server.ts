import { exitWithError } from './exit-with-error';
import { runProcess } from './run-process';

await runProcess('server').catch(exitWithError);
