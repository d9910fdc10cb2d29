import {
  createTestContext,
  launchTestContext,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import { getImportQuota } from './getImportQuota';
import { RECOGNITION_TIMEOUT_MS, recognizeChecklist } from './recognizeChecklist';

const LINES = [
  { text: 'Buy milk', frame: { left: 200, top: 100, width: 300, height: 40 } },
  { text: 'Pay rent', frame: { left: 200, top: 180, width: 300, height: 40 } },
];
const RECOGNIZED = {
  status: 'recognized',
  checklist: { lines: [{ title: 'Buy milk' }, { title: 'Pay rent' }] },
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.recognizer.lines = LINES;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function startRecognition(signal = new AbortController().signal) {
  return recognizeChecklist(context, context.temporaryFiles.createFile(), signal);
}

async function recognizePhoto(signal?: AbortSignal) {
  const result = startRecognition(signal);
  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS);
  return result;
}

it('returns the lines of the page', async () => {
  expect(await recognizePhoto()).toMatchObject(RECOGNIZED);
});

it('deletes the photo, the upright copy and the marker crop', async () => {
  const createFile = jest.spyOn(context.temporaryFiles, 'createFile');

  await recognizePhoto();

  expect(createFile).toHaveBeenCalledTimes(3);
  expect(context.temporaryFiles.listUris()).toEqual([]);
});

it('rotates the photo until it finds text', async () => {
  jest.spyOn(context.recognizer, 'recognizeLines').mockResolvedValueOnce([]).mockResolvedValueOnce([]);

  expect(await recognizePhoto()).toMatchObject(RECOGNIZED);
  expect(context.imageProcessor.requestedRotations).toEqual([0, 90, 270]);
});

it('returns the upright reading when no rotation is legible', async () => {
  context.recognizer.setLineTexts(['£| Bl Zi']);
  jest.spyOn(context.recognizer, 'recognizeLines').mockResolvedValueOnce([{ text: '4 x AA' }]);

  expect(await recognizePhoto()).toMatchObject({ checklist: { lines: [{ title: '4 x AA' }] } });
});

it('returns the lines when the pixel step fails', async () => {
  jest.spyOn(context.imageProcessor, 'cropImage').mockRejectedValue(new Error('Out of memory'));

  expect(await recognizePhoto()).toMatchObject(RECOGNIZED);
});

it('returns the lines when an image cannot be deleted', async () => {
  jest.spyOn(context.temporaryFiles, 'deleteFile').mockRejectedValue(new Error('File is locked'));

  expect(await recognizePhoto()).toMatchObject(RECOGNIZED);
});

it('deletes every image after a cancellation', async () => {
  expect(await recognizePhoto(AbortSignal.abort())).toEqual({ status: 'cancelled' });
  expect(context.temporaryFiles.listUris()).toEqual([]);
});

it("keeps the recognizer's input while a cancelled call is still running", async () => {
  context.recognizer.fault = 'hangs';
  const controller = new AbortController();
  void startRecognition(controller.signal);
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1);

  expect(context.temporaryFiles.listUris()).toHaveLength(2);
});

it('leaves no image and uses no import when the process ends during recognition', async () => {
  context.recognizer.fault = 'hangs';
  void startRecognition();
  await jest.advanceTimersByTimeAsync(1);

  const relaunchedContext = await launchTestContext(context);

  expect(context.temporaryFiles.listUris()).toEqual([]);
  expect(await getImportQuota(relaunchedContext)).toMatchObject({ remainingCount: 5 });
});
