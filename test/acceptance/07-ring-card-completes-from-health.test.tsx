import { screen } from '@testing-library/react-native';

import { buildHealthState } from '../../dev/scenarios/health-seed';
import { swipeTopCard } from '../support/deck-gestures';
import { advanceTime, renderApp } from '../support/render-app';
import { getSummary } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

test('acceptance check 7: a ring card refuses a right swipe, and completes once health data shows the goal met', async () => {
  const services = createTestServices();
  services.health.setActivity({ move: 360 });
  const seed = { isPro: true, deviceValues: { health: buildHealthState(['ring_move']) } };
  const runtime = await renderApp({ seed, services });

  await swipeTopCard('right');

  expect(screen.getByText(/finishes itself once your health data/)).toBeOnTheScreen();
  expect(getSummary(runtime, 'ring_move').card).toMatchObject({ state: 'pending', skipCount: 0 });

  services.health.setActivity({ move: 500 });
  await advanceTime(runtime, 15 * 60_000);

  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});
