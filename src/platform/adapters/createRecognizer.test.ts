import { File, Paths } from 'expo-file-system';
import { createRecognizer } from './createRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const { recognize } = jest.requireMock('@react-native-ml-kit/text-recognition');
const recognizer = createRecognizer();
const imageFile = new File(Paths.cache, 'page.jpg');

beforeAll(() => imageFile.create());
beforeEach(() => recognize.mockReset());

function buildLine(text: string, geometry = {}) {
  return { text, elements: [], recognizedLanguages: [], ...geometry };
}

it('returns the lines of every block', async () => {
  recognize.mockResolvedValue({
    blocks: [{ lines: [buildLine('Milk'), buildLine('Eggs')] }, { lines: [buildLine('Pay rent')] }],
  });

  const lines = await recognizer.recognizeLines(imageFile.uri);

  expect(lines.map((line) => line.text)).toEqual(['Milk', 'Eggs', 'Pay rent']);
});

it("keeps a line's geometry", async () => {
  const geometry = {
    frame: { left: 10, top: 20, width: 100, height: 32 },
    cornerPoints: [
      { x: 10, y: 20 },
      { x: 110, y: 22 },
      { x: 110, y: 52 },
      { x: 10, y: 50 },
    ],
  };
  recognize.mockResolvedValue({ blocks: [{ lines: [buildLine('Milk', geometry)] }] });

  expect(await recognizer.recognizeLines(imageFile.uri)).toEqual([{ text: 'Milk', ...geometry }]);
});

it('keeps a line that has no geometry', async () => {
  recognize.mockResolvedValue({ blocks: [{ lines: [buildLine('Milk')] }] });

  expect(await recognizer.recognizeLines(imageFile.uri)).toEqual([{ text: 'Milk' }]);
});

it('returns no lines for an image without text', async () => {
  recognize.mockResolvedValue({ blocks: [] });

  expect(await recognizer.recognizeLines(imageFile.uri)).toEqual([]);
});

it.each([
  ['a bare path', '/mock/cache/page.jpg'],
  ['a remote URL', 'https://example.invalid/page.jpg'],
  ['a content URI', 'content://media/external/images/1'],
  ['a missing file', `${Paths.cache.uri}missing.jpg`],
])('refuses %s without calling ML Kit', async (_description, imageUri) => {
  await expect(recognizer.recognizeLines(imageUri)).rejects.toThrow('imageUri must be the file:// URI');
  expect(recognize).not.toHaveBeenCalled();
});

it('rejects when the unlinked library throws synchronously', async () => {
  const linkingError = new Error('The package is not linked');
  recognize.mockImplementation(() => {
    throw linkingError;
  });

  await expect(recognizer.recognizeLines(imageFile.uri)).rejects.toHaveProperty('cause', linkingError);
});
