import { createNativeCompanions } from '@/adapters/native-companions';
import { companionsModule } from '@/modules/companions';

jest.mock('@/modules/companions', () => ({
  companionsModule: { readQueuedCommands: jest.fn(), addListener: jest.fn() },
}));

const nativeModule = jest.mocked(companionsModule);

test('lists each queued command with its id', async () => {
  nativeModule.readQueuedCommands.mockResolvedValue({ first: '{}', second: '{' });

  expect(await createNativeCompanions().listQueuedCommands()).toEqual([
    { id: 'first', json: '{}' },
    { id: 'second', json: '{' },
  ]);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = createNativeCompanions().subscribeToCommands(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
