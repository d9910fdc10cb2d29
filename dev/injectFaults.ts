import type { SqlConnection, SqlValue } from '../src/platform/Database';
import type { Dependencies } from '../src/platform/Dependencies';
import type { Recognizer } from '../src/platform/Recognizer';
import { generateRecognizedLines } from './sample-data/generateRecognizedLines';
import type { DevSettings, DevSettingsStore } from './settings/DevSettings';

function waitForSettingsChange(settings: DevSettingsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = settings.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

function throwOnStorageFault(settings: DevSettingsStore, fault: DevSettings['storage']): void {
  if (settings.getState().storage === fault) throw new Error(`Simulated fault: storage=${fault}`);
}

function wrapConnection(connection: SqlConnection, settings: DevSettingsStore): SqlConnection {
  return {
    // Scripts never fail, so that ROLLBACK still runs after a failed statement.
    runScript: (sql) => connection.runScript(sql),
    async runStatement(sql, parameters) {
      throwOnStorageFault(settings, 'writes-fail');
      await connection.runStatement(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
      throwOnStorageFault(settings, 'reads-fail');
      while (settings.getState().storage === 'reads-hang') await waitForSettingsChange(settings);
      return connection.selectRows<Row>(sql, parameters);
    },
    close: () => connection.close(),
  };
}

function wrapRecognizer(recognizer: Recognizer, settings: DevSettingsStore): Recognizer {
  return {
    async recognizeLines(imageUri) {
      switch (settings.getState().recognizer) {
        case 'real':
          return recognizer.recognizeLines(imageUri);
        case '100-lines':
          // Review keeps the first 100 and reports the rest.
          return generateRecognizedLines(104);
        case 'no-text':
          return [];
        case 'throws':
          throw new Error('Simulated fault: recognizer=throws');
        case 'hangs':
          return new Promise<never>(() => undefined);
      }
    },
  };
}

/** Returns `dependencies` with the faults of the `storage` and `recognizer` settings, read at each call. */
export function injectFaults(dependencies: Dependencies, settings: DevSettingsStore): Dependencies {
  return {
    ...dependencies,
    recognizer: wrapRecognizer(dependencies.recognizer, settings),
    async openSqlConnection() {
      throwOnStorageFault(settings, 'open-fails');
      return wrapConnection(await dependencies.openSqlConnection(), settings);
    },
  };
}
