import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemTimePicker } from '@/adapters/system-time-picker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<SystemTimePicker value="20:30" {...handlers} />);
  return handlers;
}

function pickDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  fireEvent(screen.root, 'valueChange', event, date);
}

test('gives the picker the time in UTC', () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:30Z'),
  });
});

test('reports the picked time as HH:mm', () => {
  const { onChange } = renderPicker();

  pickDate(new Date('2000-01-01T00:05Z'));

  expect(onChange).toHaveBeenCalledWith('00:05');
});

test('closes after a pick on Android, and stays open on iOS', () => {
  const { onClose } = renderPicker();

  pickDate(new Date('2000-01-01T07:00Z'));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
