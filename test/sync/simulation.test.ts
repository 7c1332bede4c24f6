import { runSimulation } from './simulation/run-simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 60);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)(
  'three devices converge, and keep completions and deletions, for seed %i',
  async (seed) => {
    await expect(runSimulation(seed)).resolves.toBeDefined();
  },
);
