import { commitOnce } from './commitOnce';
import type { DatabaseConnection, Statement } from './connection';
import { classifyFailure, type DatabaseFailure } from './failures';
import { createTaskQueue } from './taskQueue';
import { applyTimeout } from './timeout';

export type Query = DatabaseConnection['query'];

/** Reads stored values and publishes them to a store. */
export type Refresh = (query: Query) => Promise<void>;

export type WriteResult = 'saved' | DatabaseFailure;

export interface Database {
  /** Runs `task` after every write that was requested before it. */
  read<Result>(task: (query: Query) => Promise<Result>): Promise<Result>;
  /** Like `read`, but reports a failure to `onRefreshFailure` instead of rejecting. */
  refresh(refresh: Refresh): Promise<void>;
  /**
   * Commits `statements` atomically, then runs `refresh` whatever the result. Writes requested
   * during another write share the next transaction, and each distinct `refresh` runs once.
   */
  write(statements: Statement[], refresh?: Refresh): Promise<WriteResult>;
}

export interface DatabaseListeners {
  onCorruption(): void;
  onRefreshFailure(): void;
}

interface Batch {
  statements: Statement[];
  refreshes: Set<Refresh>;
  result: Promise<WriteResult>;
}

/** Serializes all access to `connection` through one queue. */
export function createDatabase(
  connection: DatabaseConnection,
  listeners: DatabaseListeners,
): Database {
  const enqueueTask = createTaskQueue();
  let waitingBatch: Batch | null = null;

  const query: Query = statement => applyTimeout(connection.query(statement));

  function reportFailure(error: unknown): DatabaseFailure {
    const failure = classifyFailure(error);
    if (failure === 'corrupt') {
      listeners.onCorruption();
    }
    return failure;
  }

  async function runRefreshes(refreshes: Iterable<Refresh>): Promise<void> {
    for (const refresh of refreshes) {
      await refresh(query).catch((error: unknown) => {
        reportFailure(error);
        listeners.onRefreshFailure();
      });
    }
  }

  function createBatch(): Batch {
    const statements: Statement[] = [];
    const refreshes = new Set<Refresh>();
    const result = enqueueTask(async () => {
      waitingBatch = null;
      const refreshAgain = () => enqueueTask(() => runRefreshes(refreshes));
      const writeResult = await commitOnce(connection, statements, refreshAgain).then(
        (): WriteResult => 'saved',
        reportFailure,
      );
      await runRefreshes(refreshes);
      return writeResult;
    });
    return { statements, refreshes, result };
  }

  return {
    read: task =>
      enqueueTask(() => task(query)).catch((error: unknown) => {
        reportFailure(error);
        throw error;
      }),
    refresh: refresh => enqueueTask(() => runRefreshes([refresh])),
    write(statements, refresh) {
      waitingBatch ??= createBatch();
      waitingBatch.statements.push(...statements);
      if (refresh) {
        waitingBatch.refreshes.add(refresh);
      }
      return waitingBatch.result;
    },
  };
}
