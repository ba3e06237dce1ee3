import { runTestFiles } from '../support/runTestFiles';

await runTestFiles('test/system');
