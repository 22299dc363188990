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

  // The town that is offered after the location permission was withdrawn. The coordinates are the
  // bundled town's, never the device's.
  `CREATE TABLE suggested_location (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    source TEXT NOT NULL CHECK (source = 'manual'),
    method TEXT NOT NULL,
    zone TEXT
  )`,

  // The adjustments are in minutes.
  `CREATE TABLE prayer_preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    asr_rule TEXT NOT NULL DEFAULT 'standard' CHECK (asr_rule IN ('standard', 'hanafi')),
    fajr_adjustment INTEGER NOT NULL DEFAULT 0 CHECK (fajr_adjustment BETWEEN -30 AND 30),
    dhuhr_adjustment INTEGER NOT NULL DEFAULT 0 CHECK (dhuhr_adjustment BETWEEN -30 AND 30),
    asr_adjustment INTEGER NOT NULL DEFAULT 0 CHECK (asr_adjustment BETWEEN -30 AND 30),
    maghrib_adjustment INTEGER NOT NULL DEFAULT 0 CHECK (maghrib_adjustment BETWEEN -30 AND 30),
    isha_adjustment INTEGER NOT NULL DEFAULT 0 CHECK (isha_adjustment BETWEEN -30 AND 30)
  )`,
  'INSERT INTO prayer_preferences (id) VALUES (1)',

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
