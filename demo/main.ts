import { startDemo } from './start';

await startDemo();
