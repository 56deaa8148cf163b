// Usage: npm run simulate -- [histories = 10000] [first seed = 1]
import { simulate } from './simulate';

// A new server this often keeps its database small.
const HISTORIES_PER_SERVER = 100;

const [histories = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!(histories >= 1 && Number.isInteger(histories + firstSeed)))
  throw new Error('Give the number of histories, and the first seed, as whole numbers.');

const totals = {};
try {
  for (let done = 0; done < histories;) {
    const count = Math.min(HISTORIES_PER_SERVER, histories - done);
    for (const [event, times] of Object.entries(await simulate(firstSeed + done, count)))
      totals[event] = (totals[event] ?? 0) + times;
    done += count;
    console.log(`${done} histories passed`);
  }
  console.table(totals);
} catch (error) {
  console.error(error.log?.join('\n'), '\n', error.cause ?? error, '\n', error.message);
  process.exitCode = 1;
}
