import { TODAY } from '../app';
import { buildProgressSql, getItems, getItemsBefore } from '../reader';

function buildLocationSql(table: string, values: string): string {
  return `INSERT INTO ${table} (name, latitude, longitude, source, method, zone) VALUES (${values})`;
}

const KUALA_LUMPUR = "'Kuala Lumpur', 3.141, 101.686, 'manual', 'jakim', 'WLY01'";

export const sampleSql = {
  location: buildLocationSql('prayer_location', KUALA_LUMPUR),
  suggestedLocation: buildLocationSql('suggested_location', KUALA_LUMPUR),
  polarLocation: buildLocationSql(
    'prayer_location',
    "'88.00°, 110.00°', 88, 110, 'manual', 'muslimWorldLeague', NULL",
  ),
  atAlIkhlas: buildProgressSql(getItemsBefore('morning-al-ikhlas', 'short'), 'short'),
  atItem37: buildProgressSql(getItemsBefore('morning-tasbih-tahmid-tahlil-takbir', 'full'), 'full'),
  atLastItem: buildProgressSql(getItemsBefore('morning-dua-rabitah', 'short'), 'short'),
  morningDone: buildProgressSql(getItems('morning', 'short'), 'short'),
  morningCompletion: `INSERT INTO session_completions VALUES ('${TODAY}', 'morning', 'short', '${TODAY}T06:42+08:00')`,
  eveningCompletion: `INSERT INTO session_completions VALUES ('${TODAY}', 'evening', 'short', '${TODAY}T06:50+08:00')`,
  counter: 'UPDATE counter SET target = 33, count = 21, rounds = 2',
  counterWithoutTarget: 'UPDATE counter SET count = 50',
  counterAtMaximum: 'UPDATE counter SET count = 999999',
};
