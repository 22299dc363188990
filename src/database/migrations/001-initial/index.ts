import { counterTables } from './counterTables';
import { historyTables } from './historyTables';
import { prayerTables } from './prayerTables';
import { recitationTables } from './recitationTables';

export const initialSchema = [
  `CREATE TABLE applied_operations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE
  )`,
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,
  ...recitationTables,
  ...historyTables,
  ...counterTables,
  ...prayerTables,
];
