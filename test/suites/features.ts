import { runTestFiles } from '../support/runTestFiles';

await runTestFiles('server/src/features');
