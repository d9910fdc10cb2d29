import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestContext,
  FITNESS_AREA_ID,
  type TestContext,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { longPressOutline, renderWorkOutline } from '../../../tests/helpers/outlineScreen';
import {
  advanceTimers,
  pressButton,
  pressControl,
  runAccessibilityAction,
  waitForIdle,
} from '../../../tests/helpers/renderApp';
import {
  addCompletedTasks,
  addTaskChain,
  addTestTask,
  getStoredTask,
  listStoredTasks,
} from '../../../tests/helpers/tasks';
import { createInsertChange } from '../../domain/RowChange';
import { createTask } from '../../domain/tasks/createTask';
import { markTaskDone } from '../../services/tasks/closeTasks';
import { runWrite } from '../../services/write/runWrite';
import * as taskMetadata from '../tasks/getMetadataItems';

async function renderChain<const Titles extends string[]>(titles: Titles) {
  const context = await createTestContext();
  const tasks = await addTaskChain(context, titles);
  await renderWorkOutline(context);
  return { context, tasks };
}

function addOpenTasks(context: TestContext, taskCount: number) {
  return runWrite(context, (scope) => ({
    taskChanges: Array.from({ length: taskCount }, (_, sortIndex) => {
      const identity = { id: scope.createUuid(), areaId: WORK_AREA_ID, parentId: null, sortIndex };
      return createInsertChange(
        createTask({ ...identity, source: 'manual' }, { title: `Task ${sortIndex}` }, scope),
      );
    }),
  }));
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('keeps a parent collapsed on the next visit', async () => {
  await renderChain(['Launch', 'Copy']);
  await pressButton(/^Subtasks of Launch/);

  await pressButton('Back');
  await pressButton(/^Work, /);

  expect(screen.getByRole('button', { name: /^Subtasks of Launch/ })).toBeCollapsed();
});

describe('a ticked root task', () => {
  it('stays visible with its tick', async () => {
    await renderChain(['Launch']);

    await pressControl('checkbox', 'Launch');
    await advanceTimers(2000);

    expect(screen.getByRole('checkbox', { name: 'Launch' })).toBeChecked();
  });

  it('moves into Completed after a timeout', async () => {
    await renderChain(['Launch']);

    await pressControl('checkbox', 'Launch');
    await advanceTimers(3000);

    expect(screen.getByRole('button', { name: 'Completed, 1 task' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('the task menu', () => {
  it('opens on a long-press, with a haptic effect', async () => {
    const { context } = await renderChain(['Launch']);

    await longPressOutline(10);

    expect(screen.getByRole('button', { name: 'Add a subtask' })).toBeOnTheScreen();
    expect(context.haptics.playedEffects).toEqual(['impact']);
  });

  it('moves a task with its subtree to another area', async () => {
    const { context } = await renderChain(['Launch', 'Copy']);
    await runAccessibilityAction('Launch', 'More options');

    await pressButton('Move to another area');
    await pressControl('radio', 'Fitness');

    expect(await listStoredTasks(context)).toMatchObject([
      { areaId: FITNESS_AREA_ID },
      { areaId: FITNESS_AREA_ID },
    ]);
  });

  it('deletes a parent after a confirmation', async () => {
    const { context } = await renderChain(['Launch', 'Copy']);
    await runAccessibilityAction('Launch', 'More options');

    await pressButton('Delete');
    await pressButton('Delete 2 tasks');

    expect(await listStoredTasks(context)).toEqual([]);
  });

  it('offers no subtask on the fourth level', async () => {
    await renderChain(['A', 'B', 'C', 'D']);

    await runAccessibilityAction('D', 'More options');

    expect(screen.getByRole('button', { name: /^Add a subtask/ })).toBeDisabled();
  });
});

describe('screen-reader moves', () => {
  it('lists only the moves that a row can make', async () => {
    await renderChain(['Launch', 'Copy']);

    const { accessibilityActions } = screen.getByRole('button', { name: 'Copy' }).props;

    expect(accessibilityActions).toMatchObject([{ label: 'Outdent' }, { label: 'More options' }]);
  });

  it('refuses an indent to a fifth level with a message', async () => {
    const context = await createTestContext();
    await addTestTask(context);
    await addTaskChain(context, ['A', 'B', 'C', 'D']);
    await renderWorkOutline(context);

    await runAccessibilityAction('A', 'Indent');

    expect(screen.getByText('An outline can be 4 levels deep at most.')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { context, tasks } = await renderChain(['Launch', 'Copy']);
    await runAccessibilityAction('Copy', 'Outdent');

    await pressButton('Undo');

    expect((await getStoredTask(context, tasks[1].id)).parentId).toBe(tasks[0].id);
  });
});

describe('a long outline', () => {
  it('mounts fewer than 30 of 2,000 rows', async () => {
    const context = await createTestContext();
    await addOpenTasks(context, 2000);

    await renderWorkOutline(context);

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  it('re-renders only the ticked row', async () => {
    const context = await createTestContext();
    await addOpenTasks(context, 2000);
    await renderWorkOutline(context);
    // `TaskRow` calls this function on each render.
    const rowRenderSpy = jest.spyOn(taskMetadata, 'getMetadataItems');

    await pressControl('checkbox', 'Task 1');

    expect(new Set(rowRenderSpy.mock.calls.map(([task]) => task.title))).toEqual(new Set(['Task 1']));
  });

  it('loads the next page of completed tasks at the end of the list', async () => {
    const context = await createTestContext();
    const oldestTask = await addTestTask(context, { title: 'Oldest task' });
    await markTaskDone(context, oldestTask.id);
    context.clock.advanceMinutes(1);
    await addCompletedTasks(context, 30);
    await renderWorkOutline(context);
    await pressButton('Completed, 31 tasks');

    await fireEvent.scroll(screen.getByTestId('outline-list'), {
      nativeEvent: { contentOffset: { y: 2300 } },
    });
    await waitForIdle();

    expect(screen.getByText('Oldest task')).toBeOnTheScreen();
  });
});
