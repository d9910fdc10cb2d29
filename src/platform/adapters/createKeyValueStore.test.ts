import { createKeyValueStore } from './createKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads an item that another instance stored', async () => {
  await createKeyValueStore().setItem('settings', '{}');

  expect(await createKeyValueStore().getItem('settings')).toBe('{}');
});

it('reads null after removeAllItems', async () => {
  const store = createKeyValueStore();
  await store.setItem('settings', '{}');

  await store.removeAllItems();

  expect(await store.getItem('settings')).toBeNull();
});
