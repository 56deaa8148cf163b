// Usage: npm run simulate -- [histories = 10000] [first seed = 1]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

// A new server this often keeps its database small.
const HISTORIES_PER_SERVER = 50;

const [histories = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!(histories >= 1 && Number.isInteger(histories + firstSeed)))
  throw new Error('Give the number of histories, and the first seed, as whole numbers.');

const totals = {};
let [begun, passed] = [0, 0];

async function keepOneProcessBusy() {
  const worker = fork(new URL('worker.ts', import.meta.url));
  const ended = once(worker, 'exit').then(() => [undefined]);
  while (begun < histories && !process.exitCode) {
    const count = Math.min(HISTORIES_PER_SERVER, histories - begun);
    worker.send({ firstSeed: firstSeed + begun, count });
    begun += count;
    const [counts] = await Promise.race([once(worker, 'message'), ended]);
    if (!counts) return void (process.exitCode = 1);
    for (const [event, times] of Object.entries(counts)) totals[event] = (totals[event] ?? 0) + times;
    console.log(`${(passed += count)} histories passed`);
  }
  worker.disconnect();
}

await Promise.all(Array.from({ length: availableParallelism() }, keepOneProcessBusy));
if (!process.exitCode) console.table(totals);
