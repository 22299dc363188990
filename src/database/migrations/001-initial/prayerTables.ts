export const prayerTables = [
  // Empty until the user sets a location. The Android widget reads `name`.
  `CREATE TABLE prayer_location (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    source TEXT NOT NULL CHECK (source IN ('device', 'manual')),
    method TEXT NOT NULL,
    zone TEXT
  )`,

  // Times are Unix epoch milliseconds, or NULL where the time does not exist on that date.
  // The Android widget reads this table.
  `CREATE TABLE prayer_times (
    date TEXT PRIMARY KEY,
    fajr INTEGER,
    dhuhr INTEGER NOT NULL,
    asr INTEGER,
    maghrib INTEGER,
    isha INTEGER
  ) WITHOUT ROWID`,
];
