import initSqlJs from 'sql.js';

import { commitOnce } from '../../../src/database/commitOnce';
import type { DatabaseConnection } from '../../../src/database/connection';
import type { Query } from '../../../src/database/database';
import { migrateDatabase } from '../../../src/database/migrate';
import { MemoryDatabase } from '../../../test/memoryDatabase';
import { ComparingConnection } from './comparingConnection';
import { findUncoveredFunctions } from './coverage';
import { SCENARIO } from './scenario';

function ignoreLateResponse(): void {}

/** Makes `commitOnce` run its retry and its lookup of the operation ID. */
function commitWithLostResponse(connection: DatabaseConnection): Promise<void> {
  const lossyConnection: DatabaseConnection = {
    query: statement => connection.query(statement),
    async executeBatch(statements) {
      await connection.executeBatch(statements);
      throw new Error('The response was lost');
    },
  };
  return commitOnce(lossyConnection, [], ignoreLateResponse);
}

/** Runs the migrations, `commitOnce` and every repository function on both SQLite versions. */
export async function findAppSqlErrors(databasePath: string): Promise<string[]> {
  const connection = new ComparingConnection(new MemoryDatabase(await initSqlJs()), databasePath);
  const query: Query = statement => connection.query(statement);
  await migrateDatabase(connection);

  for (const step of SCENARIO) {
    const statements = await step.run(query);
    if (statements.length > 0) {
      await commitOnce(connection, statements, ignoreLateResponse);
      connection.compareTables();
    }
    // Later steps would only repeat the first difference.
    if (connection.differences.length > 0) {
      return connection.differences.map(text => `${step.repositoryFunction.name}: ${text}`);
    }
  }
  await commitWithLostResponse(connection);
  connection.compareTables();
  return [...connection.differences, ...findUncoveredFunctions(SCENARIO)];
}
