import { openSqlConnection } from './openSqlConnection';

const mockDatabase = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

beforeEach(() => jest.clearAllMocks());

it('runs every statement of a script', async () => {
  const connection = await openSqlConnection();

  await connection.runScript('BEGIN; COMMIT;');

  expect(mockDatabase.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

it('binds the parameters of a statement', async () => {
  const connection = await openSqlConnection();

  await connection.runStatement('INSERT INTO notes VALUES (?, ?)', ["it's", null]);

  expect(mockDatabase.runAsync).toHaveBeenCalledWith('INSERT INTO notes VALUES (?, ?)', ["it's", null]);
});

it('returns the rows of a parameterized query', async () => {
  mockDatabase.getAllAsync.mockImplementationOnce(async (_sql, [value]) => [{ value }]);
  const connection = await openSqlConnection();

  expect(await connection.selectRows('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});

it('rejects when a statement fails', async () => {
  mockDatabase.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const connection = await openSqlConnection();

  await expect(connection.runStatement('DELETE FROM notes')).rejects.toThrow('disk is full');
});

it('closes the database', async () => {
  const connection = await openSqlConnection();

  await connection.close();

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});
