import { setStringAsync } from 'expo-clipboard';

import { createClipboard } from '@/services/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies the text and resolves to true', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await expect(createClipboard().copyText('Outcome: ROSC')).resolves.toBe(true);
  expect(setStringAsync).toHaveBeenCalledWith('Outcome: ROSC');
});

it('resolves to false when the library resolves to false', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(createClipboard().copyText('Outcome: ROSC')).resolves.toBe(false);
});

it('resolves to false when the library rejects', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('Clipboard unavailable'));

  await expect(createClipboard().copyText('Outcome: ROSC')).resolves.toBe(false);
});
