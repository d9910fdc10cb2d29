import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { advanceTimers, emitLifecycleEvent, pressButton, renderApp } from '../../../tests/helpers/renderApp';
import { getLineTexts, scanPage } from '../../../tests/helpers/scanScreens';
import { getImportQuota } from '../../services/scan/getImportQuota';
import { RECOGNITION_TIMEOUT_MS } from '../../services/scan/recognizeChecklist';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await renderApp(context);
});

describe('a failed recognition shows a message, leaves no image and uses no import', () => {
  async function expectFailure(message: string) {
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(context.temporaryFiles.listUris()).toEqual([]);
    expect(await getImportQuota(context)).toMatchObject({ remainingCount: 5 });
  }

  it('for a blank page', async () => {
    await scanPage(context, []);

    await expectFailure('No list found — try better light or a flatter page.');
  });

  it('for a corrupt file', async () => {
    context.imageProcessor.isImageCorrupt = true;

    await scanPage(context, ['Buy milk']);

    await expectFailure('That photo didn’t open');
  });

  it('for a recognizer that throws', async () => {
    context.recognizer.fault = 'throws';

    await scanPage(context, ['Buy milk']);

    await expectFailure('That page couldn’t be read');
  });

  it('for a recognizer that hangs', async () => {
    context.recognizer.fault = 'hangs';

    await scanPage(context, ['Buy milk']);
    await advanceTimers(RECOGNITION_TIMEOUT_MS);

    await expectFailure('Reading took too long');
  });
});

it('stays on the camera when a cancelled recognition settles', async () => {
  context.recognizer.fault = 'hangs';
  await scanPage(context, ['Buy milk']);

  await pressButton('Cancel');
  await advanceTimers(RECOGNITION_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('shows the imports left over the camera', async () => {
  await pressButton('Scan');

  expect(screen.getByText('5 free imports left in May')).toBeOnTheScreen();
});

it('requests the camera permission on first use', async () => {
  context.camera.permission = 'undetermined';

  await pressButton('Scan');

  expect(context.camera).toMatchObject({ permission: 'granted', startCount: 1 });
});

it('starts the camera when the user returns from Settings with the permission', async () => {
  context.camera.permission = 'blocked';
  await pressButton('Scan');
  await pressButton('Open Settings');

  context.camera.permission = 'granted';
  await emitLifecycleEvent(context, 'foreground');

  expect(context.device.systemSettingsOpenCount).toBe(1);
  expect(context.camera.startCount).toBe(1);
});

it('reads a picked photo without the camera permission', async () => {
  context.camera.permission = 'blocked';
  context.recognizer.setLineTexts(['Buy milk']);
  await pressButton('Scan');

  await pressButton('Choose from photos');

  expect(getLineTexts()).toEqual(['Buy milk']);
});

it('starts a failed camera again on retry', async () => {
  context.camera.fault = 'startFails';
  await pressButton('Scan');

  context.camera.fault = null;
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('reports a failed capture', async () => {
  context.camera.fault = 'captureFails';

  await scanPage(context, ['Buy milk']);

  expect(screen.getByText('The camera isn’t working')).toBeOnTheScreen();
});
