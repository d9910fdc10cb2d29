import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDependencies } from '../../../tests/fakes/createFakeDependencies';
import { FIXTURE_EXPORT_TEXT } from '../../../tests/helpers/backups';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { pressButton, pressTwice, renderApp, waitForIdle } from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';

const LOCAL_TASK = { title: 'Water the plants', dueDate: '2027-05-11' };

async function openSettings() {
  const context = await createTestContext();
  await addTestTask(context, LOCAL_TASK);
  context.documents.setPickedText(FIXTURE_EXPORT_TEXT);
  await renderApp(context);
  await pressButton('Settings');
  return context;
}

describe('export', () => {
  it('opens the share sheet once after a double tap', async () => {
    const context = await openSettings();

    await pressTwice(context, screen.getByRole('button', { name: 'Export data' }));

    expect(context.documents.sharedDocuments).toMatchObject([
      { text: expect.stringContaining(LOCAL_TASK.title) },
    ]);
  });

  it('shows progress that cannot be dismissed until the file is written', async () => {
    const context = await openSettings();
    const resumeStatements = context.sqlConnection.pauseStatements();

    await pressButton('Export data');
    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    expect(screen.getByRole('progressbar', { name: 'Preparing your export' })).toBeOnTheScreen();

    resumeStatements();
    await waitForIdle();
    expect(screen.queryByText('Preparing your export')).toBeNull();
  });
});

describe('restore', () => {
  it('shows the restored tasks on Today in place of the previous ones', async () => {
    await openSettings();

    await pressButton('Restore from an export');
    await pressButton('Replace my data');

    expect(screen.getByText('Buy stamps')).toBeOnTheScreen();
    expect(screen.queryByText(LOCAL_TASK.title)).toBeNull();
  });

  it('changes nothing when the user cancels at the summary', async () => {
    const context = await openSettings();
    await pressButton('Restore from an export');
    expect(screen.getByText('10 tasks, 7 open')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(await listStoredTasks(context)).toMatchObject([LOCAL_TASK]);
  });

  it('offers another file after naming the cause of a refusal', async () => {
    const context = await openSettings();
    context.documents.setPickedText('');
    await pressButton('Restore from an export');
    expect(screen.getByText(/The file is empty/)).toBeOnTheScreen();

    context.documents.setPickedText(FIXTURE_EXPORT_TEXT);
    await pressButton('Choose another file');

    expect(screen.getByText('Restore this export?')).toBeOnTheScreen();
  });

  it('says that nothing changed when the write fails', async () => {
    const context = await openSettings();
    await pressButton('Restore from an export');
    context.sqlConnection.failWrites();

    await pressButton('Replace my data');

    expect(screen.getByText(/The restore failed, so nothing has changed/)).toBeOnTheScreen();
  });

  it('ends onboarding on a new phone', async () => {
    const dependencies = createFakeDependencies();
    dependencies.documents.setPickedText(FIXTURE_EXPORT_TEXT);
    await renderApp(dependencies);

    await pressButton('Restore from an export');
    await pressButton('Restore');

    expect(screen.getByText('Buy stamps')).toBeOnTheScreen();
  });

  it('requests the notification permission on a new phone when the export has reminders', async () => {
    const dependencies = createFakeDependencies();
    dependencies.notifications.permission = 'undetermined';
    dependencies.documents.setPickedText(FIXTURE_EXPORT_TEXT);
    await renderApp(dependencies);
    await pressButton('Restore from an export');
    await pressButton('Restore');

    await pressButton('Turn on reminders');

    expect(dependencies.notifications.permission).toBe('granted');
  });
});

describe('delete all data', () => {
  it('leads through onboarding to an empty Today', async () => {
    await openSettings();

    for (const name of ['Delete all data', 'Delete without exporting', 'Delete everything'])
      await pressButton(name);
    for (const name of ['Get started', 'Continue', 'Not now']) await pressButton(name);

    expect(screen.getByText('Nothing planned — add or scan a list.')).toBeOnTheScreen();
  });

  it('keeps the data when the user exports first and then cancels', async () => {
    const context = await openSettings();
    await pressButton('Delete all data');
    await pressButton('Export first');
    expect(screen.getByText(/Check first that your export was saved/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(await listStoredTasks(context)).toMatchObject([LOCAL_TASK]);
  });

  it('stops when the export before it fails', async () => {
    const context = await openSettings();
    jest.spyOn(context.documents, 'createExportDocument').mockRejectedValue(new Error('disk full'));
    await pressButton('Delete all data');
    await pressButton('Export first');
    expect(screen.getByText('Your data was not exported')).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.queryByText('Delete everything')).toBeNull();
  });
});
