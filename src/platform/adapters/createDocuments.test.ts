import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDocuments } from './createDocuments';
import { createTemporaryFiles } from './createTemporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { shareAsync } = jest.requireMock('expo-sharing');
const documents = createDocuments();

afterEach(() => jest.restoreAllMocks());

describe('createExportDocument', () => {
  /** Returns the file that the share sheet received. */
  async function shareExport(chunks: string[]) {
    const exportDocument = await documents.createExportDocument('export.json');
    for (const chunk of chunks) await exportDocument.appendText(chunk);
    await exportDocument.share();
    return new File(shareAsync.mock.lastCall[0]);
  }

  it('shares the appended text in order', async () => {
    const sharedFile = await shareExport(['{"title":', '"Café ☕"}']);

    expect(await sharedFile.text()).toBe('{"title":"Café ☕"}');
  });

  it('labels the shared file as JSON', async () => {
    const sharedFile = await shareExport(['{}']);

    expect(shareAsync).toHaveBeenLastCalledWith(sharedFile.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('replaces an earlier export of the same name', async () => {
    await shareExport(['first']);

    const sharedFile = await shareExport(['second']);

    expect(await sharedFile.text()).toBe('second');
  });

  it('writes to a directory that deleteAllFiles purges', async () => {
    const sharedFile = await shareExport(['{}']);

    await createTemporaryFiles().deleteAllFiles();

    expect(sharedFile.exists).toBe(false);
  });
});

describe('pickDocument', () => {
  const IOS_COPY_URI = 'file:///mock/tmp/Inbox/export.json';
  const ANDROID_ORIGINAL_URI = 'content://downloads/export.json';

  function mockPickedFile(text: string) {
    const uri = Platform.OS === 'ios' ? IOS_COPY_URI : ANDROID_ORIGINAL_URI;
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.writeSync(text);
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  }

  it('resolves with null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await documents.pickDocument()).toBeNull();
  });

  it('reads the text of the picked file', async () => {
    mockPickedFile('Café');

    const pickedDocument = await documents.pickDocument();

    expect(await pickedDocument?.readText()).toBe('Café');
  });

  it('reports the size in bytes', async () => {
    mockPickedFile('Café');

    expect(await documents.pickDocument()).toMatchObject({ byteCount: 5 });
  });

  it('moves the iOS copy to a directory that deleteAllFiles purges', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockPickedFile('{}');
    const pickedDocument = await documents.pickDocument();

    await createTemporaryFiles().deleteAllFiles();

    expect(new File(IOS_COPY_URI).exists).toBe(false);
    await expect(pickedDocument?.readText()).rejects.toThrow('does not exist');
  });

  it('keeps the Android original', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockPickedFile('{}');
    await documents.pickDocument();

    await createTemporaryFiles().deleteAllFiles();

    expect(new File(ANDROID_ORIGINAL_URI).exists).toBe(true);
  });
});
