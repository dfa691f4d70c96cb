// Usage: npm run build:web && npm run test:quota -- [step in kB] [job...]
import { quotaScenes } from '../e2e/safety/quota-scenes';
import { tryWithRoom } from '../e2e/safety/quota-trial';
import { launchApp } from '../e2e/support/launch';

/** Gives each job more and more room, from none, until it succeeds. */
async function sweep(stepKb: number, jobs: string[]): Promise<void> {
  const scenes = await quotaScenes();
  if (!(stepKb >= 1)) throw new Error('Give the step as a number of kilobytes.');
  if (jobs.some((job) => !(job in scenes)))
    throw new Error(`The jobs are ${Object.keys(scenes).join(', ')}.`);
  const app = await launchApp();
  try {
    for (const [job, scene] of Object.entries(scenes)) {
      if (jobs.length > 0 && !jobs.includes(job)) continue;
      for (let spareKb = 0, outcome = 'full'; outcome === 'full'; spareKb += stepKb) {
        outcome = await tryWithRoom(app, scene, spareKb * 1000);
        console.log(`${job} with ${spareKb} kB to spare: ${outcome}`);
      }
    }
    if (app.faults.length > 0) throw new Error(app.faults.join('\n'));
  } finally {
    await app.close();
  }
}

void sweep(Number(process.argv[2] ?? 250), process.argv.slice(3));
