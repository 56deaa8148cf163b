// Runs the histories that `main.ts` asks for, and ends at the first that fails.
import { simulate } from './simulate';

process.on('message', async ({ firstSeed, count }) => {
  try {
    process.send(await simulate(firstSeed, count));
  } catch (error) {
    console.error(error.log?.join('\n'), '\n', error.cause ?? error, '\n', error.message);
    process.disconnect();
  }
});
