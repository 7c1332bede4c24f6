import { runSimulation } from './run-simulation';

/** The long run of the simulation, outside Jest. See docs/sync.md for the command. */
async function runSeeds(seedCount: number) {
  const totals = { seedCount, failureCount: 0, eventCount: 0, expectationCount: 0 };
  for (let seed = 1; seed <= seedCount; seed++) {
    try {
      const { eventCount, expectationCount } = await runSimulation(seed);
      totals.eventCount += eventCount;
      totals.expectationCount += expectationCount;
    } catch (error) {
      console.error(error);
      totals.failureCount += 1;
      process.exitCode = 1;
    }
  }
  console.log(totals);
}

void runSeeds(Number(process.env.SYNC_SEED_COUNT ?? 10_000));
