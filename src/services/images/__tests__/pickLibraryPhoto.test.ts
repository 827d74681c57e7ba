import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickLibraryPhoto } from '../pickLibraryPhoto';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it("returns the chosen photo's URI", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.jpg' }] });

  expect(await pickLibraryPhoto()).toBe('file:///photo.jpg');
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickLibraryPhoto()).toBeNull();
});
