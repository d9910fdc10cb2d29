import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { advanceTimers, pressControl, renderApp } from '../../../tests/helpers/renderApp';
import { addCompletedTasks, addTestTask } from '../../../tests/helpers/tasks';

async function reachCheckpoint() {
  const context = await createTestContext();
  await addCompletedTasks(context, 5);
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await addTestTask(context, { title: 'Buy milk', dueDate: '2027-05-11' });
  await addTestTask(context, { title: 'File taxes', dueDate: '2027-05-11', weight: 10 });
  await renderApp(context);
  await pressControl('checkbox', 'Pay rent');
  return context;
}

afterEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

it('celebrates a checkpoint while Undo stays available', async () => {
  await reachCheckpoint();

  expect(screen.getByText('Checkpoint reached!')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('plays the success haptic only for the tick that reached the checkpoint', async () => {
  const context = await reachCheckpoint();

  await pressControl('checkbox', 'Buy milk');

  expect(context.haptics.playedEffects).toEqual(['impact', 'success', 'impact']);
});

it('announces the milestones of consecutive ticks together', async () => {
  await reachCheckpoint();
  await pressControl('checkbox', 'File taxes');

  await advanceTimers(1500);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Checkpoint reached! Onward through Fern Meadow. You earned 25 coins. You reached level 1.',
  );
});

it('ends within four seconds', async () => {
  await reachCheckpoint();

  await advanceTimers(4000);

  expect(screen.queryByText('Checkpoint reached!')).toBeNull();
});

it('omits the confetti with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await reachCheckpoint();

  expect(screen.getByText('Checkpoint reached!')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti')).toBeNull();
});
