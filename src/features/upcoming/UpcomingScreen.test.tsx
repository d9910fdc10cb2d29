import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { pressButton, pressControl, renderApp } from '../../../tests/helpers/renderApp';
import { addTestTask } from '../../../tests/helpers/tasks';

async function openUpcoming(dueDatesByTitle: Record<string, string | null>) {
  const context = await createTestContext();
  for (const [title, dueDate] of Object.entries(dueDatesByTitle))
    await addTestTask(context, { title, dueDate });
  await renderApp(context);
  await pressButton('Upcoming');
}

it('groups tasks under their days', async () => {
  await openUpcoming({ Later: '2027-05-21', Sooner: '2027-05-12' });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Upcoming', 'Today', 'Tomorrow', 'Friday']);
});

it('tells a screen reader how many tasks a day has', async () => {
  await openUpcoming({ First: '2027-05-12', Second: '2027-05-12' });

  expect(screen.getByRole('button', { name: 'Wednesday 12 May, 2 open tasks' })).toBeOnTheScreen();
});

it('starts the list at a day chosen in the month', async () => {
  await openUpcoming({ Sooner: '2027-05-12', Later: '2027-05-28' });

  await pressButton('May 2027, show month');
  await pressButton(/^Friday 28 May/);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Later');
});

it('shows a repeating task on its later days without a checkbox', async () => {
  const context = await createTestContext();
  await addTestTask(context, {
    title: 'Swim',
    dueDate: '2027-05-11',
    dueTime: '18:00',
    repeatRule: { unit: 'week', interval: 1, weekdays: [2, 6] },
  });
  await renderApp(context);

  await pressButton('Upcoming');
  await pressButton('Saturday 15 May, 1 open task');

  expect(screen.getAllByRole('button', { name: 'Swim, Repeats at 18:00' })).toHaveLength(2);
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('keeps a ticked task in the No date section', async () => {
  await openUpcoming({ Someday: null });
  await pressButton('No date, 1 task');

  await pressControl('checkbox', 'Someday');

  expect(screen.getByRole('checkbox', { name: 'Someday' })).toBeChecked();
});

it('shows the empty state when nothing is planned', async () => {
  await openUpcoming({});

  expect(screen.getByText('Nothing is planned from this day on.')).toBeOnTheScreen();
});
