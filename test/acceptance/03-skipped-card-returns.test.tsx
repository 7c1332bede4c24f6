import { getTopCard, swipeTopCard } from '../support/deck-gestures';
import { renderApp } from '../support/render-app';
import { getSummary } from '../support/test-runtime';

test('acceptance check 3: a card swiped left reappears after the second, with skipCount 1', async () => {
  const runtime = await renderApp({ seed: { habits: [{ title: 'Walk' }, { title: 'Read' }] } });

  await swipeTopCard('left');
  expect(getTopCard()).toHaveTextContent(/^Read/);
  await swipeTopCard('right');

  expect(getTopCard()).toHaveTextContent(/^Walk/);
  expect(getSummary(runtime, 'Walk').card).toMatchObject({ state: 'skipped', skipCount: 1 });
});
