export const recitationTables = [
  `CREATE TABLE item_progress (
    date TEXT NOT NULL,
    session TEXT NOT NULL CHECK (session IN ('morning', 'evening')),
    version TEXT NOT NULL CHECK (version IN ('short', 'full')),
    item_id TEXT NOT NULL,
    count INTEGER NOT NULL CHECK (count >= 0),
    PRIMARY KEY (date, session, version, item_id)
  ) WITHOUT ROWID`,
];
