// The app and the Android widget both write this row. The triggers hold the counting rules, so
// that each writer only runs `UPDATE counter SET count = count + 1`.
export const counterTables = [
  `CREATE TABLE counter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    count INTEGER NOT NULL DEFAULT 0 CHECK (count BETWEEN 0 AND 999999),
    target INTEGER CHECK (target BETWEEN 1 AND 9999),
    rounds INTEGER NOT NULL DEFAULT 0 CHECK (rounds >= 0),
    vibrate INTEGER NOT NULL DEFAULT 1 CHECK (vibrate IN (0, 1)),
    widget_vibrate INTEGER NOT NULL DEFAULT 1 CHECK (widget_vibrate IN (0, 1)),
    updated_at TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ', 'now'))
  )`,
  'INSERT INTO counter (id) VALUES (1)',

  `CREATE TRIGGER ignore_count_above_maximum BEFORE UPDATE OF count ON counter
  WHEN NEW.count > 999999
  BEGIN
    SELECT RAISE(IGNORE);
  END`,

  `CREATE TRIGGER convert_count_to_rounds AFTER UPDATE OF count, target ON counter
  WHEN NEW.count >= NEW.target
  BEGIN
    UPDATE counter SET rounds = rounds + count / target, count = count % target;
  END`,
];
