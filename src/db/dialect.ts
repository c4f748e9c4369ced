import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { AppError } from '../domain/errors';
import type { SqlConnection, SqlValue } from '../types/storage';

const DISK_FULL_MESSAGE = 'database or disk is full';
const NO_TRANSACTION_MESSAGE = 'no transaction is active';

/** Without this override, a failed migration would stay half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createDriver: () => createQueuedDriver(sqlConnection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

/**
 * Grants the single connection to one query or transaction at a time. A query
 * on the outer handle inside a transaction therefore deadlocks.
 */
function createQueuedDriver(sqlConnection: SqlConnection): Driver {
  const connection = createConnection(sqlConnection);
  const waiters: (() => void)[] = [];
  let isAcquired = false;

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  async function acquireConnection(): Promise<DatabaseConnection> {
    if (isAcquired) {
      await new Promise<void>(resolve => waiters.push(resolve));
    }
    isAcquired = true;
    return connection;
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection,
    releaseConnection() {
      const resumeWaiter = waiters.shift();
      isAcquired = resumeWaiter !== undefined;
      resumeWaiter?.();
      return Promise.resolve();
    },
    beginTransaction: () => executeStatement('begin immediate'),
    commitTransaction: () => executeStatement('commit'),
    async rollbackTransaction() {
      try {
        await executeStatement('rollback');
      } catch (error) {
        // SQLite rolls back by itself on a full disk or an I/O error.
        if (!String(error).includes(NO_TRANSACTION_MESSAGE)) {
          throw error;
        }
      }
    },
    async destroy() {
      await acquireConnection();
      await sqlConnection.close();
    },
  };
}

function createConnection(sqlConnection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>({
      sql,
      parameters,
    }: CompiledQuery): Promise<QueryResult<Row>> {
      try {
        const rows = await sqlConnection.execute(sql, parameters as SqlValue[]);
        return { rows: rows as Row[] };
      } catch (error) {
        throw String(error).includes(DISK_FULL_MESSAGE)
          ? new AppError('storage_full', DISK_FULL_MESSAGE)
          : error;
      }
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };
}
