import { screen } from '@testing-library/react-native';

import { NAG_LINES } from '../lines/nag-lines';
import { swipeTopCard } from '../support/deck-gestures';
import { renderApp } from '../support/render-app';

function listVisibleNagLines() {
  return NAG_LINES.filter((line) => screen.queryByText(line));
}

test('acceptance check 5: a Pro user’s card shows a skip nag after the third skip', async () => {
  await renderApp({ seed: { isPro: true, habits: [{ title: 'Read' }] } });
  await swipeTopCard('left');
  await swipeTopCard('left');
  expect(listVisibleNagLines()).toHaveLength(0);

  await swipeTopCard('left');

  expect(listVisibleNagLines()).toHaveLength(1);
});
