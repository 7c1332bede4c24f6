import { shareAsync } from 'expo-sharing';

import { createSystemSharing } from '@/adapters/system-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('names the file type for both Android and iOS', async () => {
  const uri = 'file:///cache/history.csv';

  await createSystemSharing().shareFile({ uri, mimeType: 'text/csv', dialogTitle: 'Save' });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'Save',
  });
});
