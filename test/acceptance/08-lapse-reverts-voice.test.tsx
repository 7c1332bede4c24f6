import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, relaunchApp, renderApp } from '../support/render-app';

async function relaunchAfterLapse() {
  const runtime = await renderApp({ seed: { isPro: true, profile: { voice: 'savage' } } });
  runtime.services.billing.setState({ ownedPlan: null });
  await relaunchApp(runtime, '/settings');
}

test('acceptance check 8: the voice shows Balanced after Pro lapses with Savage set', async () => {
  await relaunchAfterLapse();

  expect(screen.getByRole('button', { name: 'Voice' })).toHaveAccessibilityValue({
    text: 'Balanced',
  });
});

test('acceptance check 8: Savage is locked after Pro lapses', async () => {
  await relaunchAfterLapse();

  await pressButton('Voice');
  await pressControl('radio', 'Savage');

  expect(screen).toHavePathname('/pro');
});
