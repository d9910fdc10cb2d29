import { openNodeSqlConnection } from '../../../tests/fakes/openNodeSqlConnection';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { addTestTask } from '../../../tests/helpers/tasks';
import { createQueuedDatabase } from '../../platform/createQueuedDatabase';
import { NewerSchemaError, prepareDatabase } from './prepareDatabase';

it('refuses a newer schema and leaves it unchanged', async () => {
  const connection = openNodeSqlConnection();
  await connection.runScript('PRAGMA user_version = 999');

  await expect(prepareDatabase(createQueuedDatabase(connection))).rejects.toThrow(NewerSchemaError);

  expect(await connection.selectRows('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
});

it.each([
  "title = ''",
  'weight = 11',
  "priority = 'urgent'",
  "status = 'done'",
  "dueDate = 'tomorrow'",
  "dueTime = '09:00'",
  'parentId = id',
  "parentId = 'missing'",
  "areaId = 'missing'",
])('rejects a task with %s', async (assignment) => {
  const context = await createTestContext();
  await addTestTask(context);

  await expect(context.sqlConnection.runScript(`UPDATE tasks SET ${assignment}`)).rejects.toThrow(
    'constraint failed',
  );
});
