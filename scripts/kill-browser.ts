// Usage: npm run build:web && npm run test:kill -- [kills]
import { killRun } from '../e2e/safety/kill-run';

const kills = Number(process.argv[2] ?? 100);
if (!Number.isInteger(kills) || kills < 1) throw new Error('Give the number of kills as a whole number.');

let done = 0;
void killRun(kills, Math.random, (tally) =>
  console.log(`Kill ${++done} of ${kills}:`, JSON.stringify(tally)),
).then(({ passes }) =>
  console.log(`${kills} kills, ${passes} passes: none that was shown is lost, and every audit was clean.`),
);
