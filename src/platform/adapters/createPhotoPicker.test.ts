import { createPhotoPicker } from './createPhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const { launchImageLibraryAsync } = jest.requireMock('expo-image-picker');
const CANCELLED_RESULT = { canceled: true, assets: null };

it('resolves with the URI of the picked photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic' }],
  });

  expect(await createPhotoPicker().pickPhoto()).toBe('file:///cache/photo.heic');
});

it('resolves with null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await createPhotoPicker().pickPhoto()).toBeNull();
});

it('offers only images', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await createPhotoPicker().pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
});
