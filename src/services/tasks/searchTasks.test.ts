import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { addTestTask } from '../../../tests/helpers/tasks';
import { markTaskDone } from './closeTasks';
import { editTask } from './editTask';
import { searchTasks } from './searchTasks';

async function searchTitles(context: TestContext, query: string) {
  const result = await searchTasks(context, query);
  return result.status === 'searched' ? result.tasks.map((task) => task.title) : result.status;
}

it.each([
  ['CAFE', 'Visit the café'],
  ['résumé', 'Update resume'],
  ['МОЛОКО', 'Купить молоко'],
  ['strasse', 'Post to Hauptstraße'],
  ['rent  pay', 'Pay the rent'],
  ['%', 'Save 10%'],
  ['_', 'Rename file_name'],
  ["mum's", 'Mum’s birthday'],
  ['"', 'Buy a 24" screen'],
])('finds only the matching title for the query %s', async (query, title) => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Unrelated' });
  await addTestTask(context, { title });

  expect(await searchTitles(context, query)).toEqual([title]);
});

it('finds a word in edited notes', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { title: 'Pack' });
  await editTask(context, task.id, { notes: 'Tent\nStove' });

  expect(await searchTitles(context, 'stove')).toEqual(['Pack']);
});

it('lists open tasks first', async () => {
  const context = await createTestContext();
  await markTaskDone(context, (await addTestTask(context, { title: 'Pay rent' })).id);
  await addTestTask(context, { title: 'Pay tax' });

  expect(await searchTitles(context, 'pay')).toEqual(['Pay tax', 'Pay rent']);
});

it('refuses a query above 200 characters', async () => {
  expect(await searchTitles(await createTestContext(), 'a '.repeat(5000))).toBe('invalid');
});
