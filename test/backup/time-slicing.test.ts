import { createProgressReporter } from '@/stores/time-slicing';

import { createFakeClock } from '../fakes/fake-clock';

test.each([
  [49, 0],
  [50, 1],
])(
  'after %i ms of work, %i pending timers run before the work continues',
  async (workMs, runCount) => {
    const clock = createFakeClock();
    const reportProgress = createProgressReporter(clock);
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);

    clock.timestamp += workMs;
    await reportProgress(0.5);

    expect(timerCallback).toHaveBeenCalledTimes(runCount);
  },
);
