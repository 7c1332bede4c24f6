import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { toWeekdayMask } from '@/domain/weekdays';

import { pressButton, pressControl, relaunchApp, renderApp } from '../support/render-app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

/** Values of expo-localization's `firstWeekday`. */
const SUNDAY = 1;
const MONDAY = 2;

function setFirstWeekday(firstWeekday: number) {
  jest
    .mocked(useCalendars)
    .mockReturnValue([{ firstWeekday, calendar: null, timeZone: 'UTC', uses24hourClock: false }]);
}

test('has the same days selected after the first weekday changes from Sunday to Monday', async () => {
  setFirstWeekday(SUNDAY);
  const seed = { habits: [{ title: 'Read', weekdays: toWeekdayMask([3]) }] };
  const runtime = await renderApp({ seed, path: '/habit/Read/edit' });
  await pressControl('checkbox', 'Sunday');
  await pressButton('Save');

  setFirstWeekday(MONDAY);
  await relaunchApp(runtime, '/habit/Read/edit');

  const checkedDays = screen.getAllByRole('checkbox', { checked: true });
  expect(checkedDays.map(({ props }) => props.accessibilityLabel)).toEqual(['Wednesday', 'Sunday']);
});
