import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, renderApp } from '../support/render-app';

test.each([
  ['before', 'offline'],
  ['after', 'online'],
] as const)(
  'acceptance check 9: Buy shows an error and keeps the entitlement when the device goes offline %s the prices load',
  async (_title, initialConnection) => {
    const { services, store } = await renderApp({ seed: {}, path: '/settings' });
    const { entitlement } = store.getState();
    services.billing.setState({ connection: initialConnection });
    await pressButton(/^Sundeck Pro/);
    services.billing.setState({ connection: 'offline' });

    await pressControl('radio', /^Monthly/);
    await pressButton(/^Buy/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(store.getState().entitlement).toBe(entitlement);
  },
);
