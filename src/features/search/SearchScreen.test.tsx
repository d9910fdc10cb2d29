import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { enterText, pressButton, renderApp } from '../../../tests/helpers/renderApp';
import { addTaskChain, addTestTask } from '../../../tests/helpers/tasks';

async function submitSearch(query: string) {
  const context = await createTestContext();
  await addTaskChain(context, ['Launch', 'Book the café']);
  await addTestTask(context, { title: 'Swim', notes: 'Bring a towel' });
  await renderApp(context);
  await pressButton('Search');
  await enterText('Search tasks', query);
}

it('shows a match with its area and parent', async () => {
  await submitSearch('cafe');

  expect(screen.getByRole('button', { name: 'Book the café, Work, Launch' })).toBeOnTheScreen();
});

it('quotes the notes when only they match', async () => {
  await submitSearch('towel');

  expect(screen.getByText('Bring a towel')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await submitSearch('zebra');

  expect(screen.getByText('No tasks match')).toBeOnTheScreen();
});

it('returns to the prompt when the search is cleared', async () => {
  await submitSearch('cafe');

  await pressButton('Clear search');

  expect(screen.getByText('Find any task')).toBeOnTheScreen();
});
