import { runTestFiles } from '../support/runTestFiles';

await runTestFiles('domain/test');
