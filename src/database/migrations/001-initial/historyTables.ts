export const historyTables = [
  `CREATE TABLE session_completions (
    date TEXT NOT NULL,
    session TEXT NOT NULL CHECK (session IN ('morning', 'evening')),
    version TEXT NOT NULL CHECK (version IN ('short', 'full')),
    completed_at TEXT NOT NULL,
    PRIMARY KEY (date, session)
  ) WITHOUT ROWID`,

  `CREATE TABLE unlocked_achievements (
    id TEXT PRIMARY KEY,
    unlocked_at TEXT NOT NULL
  ) WITHOUT ROWID`,

  // One row per maximal range of dates with both sessions, so that reading the streak is an index
  // lookup whatever the length of the history.
  `CREATE TABLE streak_ranges (
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL CHECK (end_date >= start_date)
  )`,
  'CREATE INDEX streak_ranges_by_start_date ON streak_ranges (start_date)',
  'CREATE INDEX streak_ranges_by_end_date ON streak_ranges (end_date)',

  // Merges a newly completed date with the ranges on either side of it.
  `CREATE TRIGGER merge_streak_ranges AFTER INSERT ON session_completions
  WHEN (SELECT COUNT(*) FROM session_completions WHERE date = NEW.date) = 2
  BEGIN
    INSERT INTO streak_ranges (start_date, end_date) VALUES (
      COALESCE(
        (SELECT start_date FROM streak_ranges WHERE end_date = date(NEW.date, '-1 day')),
        NEW.date
      ),
      COALESCE(
        (SELECT end_date FROM streak_ranges WHERE start_date = date(NEW.date, '+1 day')),
        NEW.date
      )
    );
    DELETE FROM streak_ranges
    WHERE end_date = date(NEW.date, '-1 day') OR start_date = date(NEW.date, '+1 day');
  END`,
];
