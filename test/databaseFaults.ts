import type { TestDevice } from './testDevice';

interface DatabaseFault {
  /** While set, each matching statement fails as it does on a full disk. */
  statementPattern: RegExp | null;
}

/** Affects the connections that `device` opens afterwards, so call it before `renderApp`. */
export function installDatabaseFault({ platform }: TestDevice): DatabaseFault {
  const fault: DatabaseFault = { statementPattern: null };
  const driver = platform.databaseDriver;
  platform.databaseDriver = {
    ...driver,
    async openDatabase(keyHex) {
      const connection = await driver.openDatabase(keyHex);
      return {
        close: () => connection.close(),
        execute: (sql, parameters) =>
          fault.statementPattern?.test(sql)
            ? Promise.reject(new Error('database or disk is full'))
            : connection.execute(sql, parameters),
      };
    },
  };
  return fault;
}
