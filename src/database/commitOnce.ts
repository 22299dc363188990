import type { DatabaseConnection, Statement } from './connection';
import { applyTimeout, TimeoutError } from './timeout';

const ATTEMPT_COUNT = 2;
const RETAINED_OPERATION_COUNT = 20;

function createOperationId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** The `UNIQUE` constraint on `id` rolls back a second attempt at a committed operation. */
function buildOperationRecord(operationId: string): Statement[] {
  return [
    { sql: 'INSERT INTO applied_operations (id) VALUES (?1)', params: [operationId] },
    {
      sql: 'DELETE FROM applied_operations WHERE sequence <= last_insert_rowid() - ?1',
      params: [RETAINED_OPERATION_COUNT],
    },
  ];
}

function isApplied(connection: DatabaseConnection, operationId: string): Promise<boolean> {
  const lookup = connection.query({
    sql: 'SELECT id FROM applied_operations WHERE id = ?1',
    params: [operationId],
  });
  return applyTimeout(lookup).then(
    rows => rows.length > 0,
    () => false,
  );
}

/**
 * Commits `statements` at most once, with one retry. `onLateResponse` is called when an attempt
 * responds after its timeout, because it may then have changed the database.
 */
export async function commitOnce(
  connection: DatabaseConnection,
  statements: Statement[],
  onLateResponse: () => void,
): Promise<void> {
  const operationId = createOperationId();
  const batch = [...buildOperationRecord(operationId), ...statements];
  let lastError: unknown;
  for (let attemptIndex = 0; attemptIndex < ATTEMPT_COUNT; attemptIndex += 1) {
    const attempt = connection.executeBatch(batch);
    try {
      return await applyTimeout(attempt);
    } catch (error) {
      lastError = error;
      if (error instanceof TimeoutError) {
        attempt.then(onLateResponse, onLateResponse);
      }
    }
  }
  if (!(await isApplied(connection, operationId))) {
    throw lastError;
  }
}
