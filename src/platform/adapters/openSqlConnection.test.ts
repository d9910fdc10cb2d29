import { openSqlConnection } from './openSqlConnection';

const mockStatement = {
  finalizeAsync: jest.fn(),
  executeAsync: jest.fn(async ([value]) => ({ getAllAsync: async () => [{ value }] })),
};

const mockDatabase = {
  execAsync: jest.fn(),
  prepareAsync: jest.fn(async () => mockStatement),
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

  expect(mockStatement.executeAsync).toHaveBeenCalledWith(["it's", null]);
});

it('returns the rows of a parameterized query', async () => {
  const connection = await openSqlConnection();

  expect(await connection.selectRows('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});

it('prepares a repeated statement once', async () => {
  const connection = await openSqlConnection();

  await connection.selectRows('SELECT ? AS value', [1]);
  await connection.selectRows('SELECT ? AS value', [2]);

  expect(mockDatabase.prepareAsync.mock.calls).toEqual([['SELECT ? AS value']]);
});

it('does not share a statement between concurrent queries', async () => {
  const connection = await openSqlConnection();
  await connection.selectRows('SELECT ? AS value', [1]);

  await Promise.all([2, 3].map((value) => connection.selectRows('SELECT ? AS value', [value])));

  expect(mockDatabase.prepareAsync).toHaveBeenCalledTimes(2);
});

it('runs a bulk insert without keeping its statement', async () => {
  const connection = await openSqlConnection();
  const values = Array.from({ length: 100 }, (_, index) => index);
  const sql = `INSERT INTO notes VALUES ${values.map(() => '(?)').join()}`;

  await connection.runStatement(sql, values);

  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith(sql, values);
});

it('rejects when a statement fails', async () => {
  mockStatement.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const connection = await openSqlConnection();

  await expect(connection.runStatement('DELETE FROM notes')).rejects.toThrow('disk is full');
});

it('closes the database', async () => {
  const connection = await openSqlConnection();

  await connection.close();

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});
