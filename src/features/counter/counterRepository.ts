import type { SqlValue, Statement } from '../../database/connection';
import type { Query } from '../../database/database';
import type { Counter } from './counter';

export type VibrationFlag = 'vibrate' | 'widgetVibrate';

interface CounterRow {
  count: number;
  target: number | null;
  rounds: number;
  vibrate: number;
  widget_vibrate: number;
}

export async function readCounter(query: Query): Promise<Counter> {
  const [row] = await query<CounterRow>({
    sql: 'SELECT count, target, rounds, vibrate, widget_vibrate FROM counter',
  });
  if (!row) {
    throw new Error('The database is malformed: table counter has no row');
  }
  return {
    count: row.count,
    target: row.target,
    rounds: row.rounds,
    vibrate: row.vibrate === 1,
    widgetVibrate: row.widget_vibrate === 1,
  };
}

/** `clauses` continues the `SET` list. Its parameters start at ?2. */
function buildUpdate(now: Date, clauses: string, ...params: SqlValue[]): Statement {
  return {
    sql: `UPDATE counter SET updated_at = ?1, ${clauses}`,
    params: [now.toISOString(), ...params],
  };
}

export function buildIncrement(now: Date): Statement {
  return buildUpdate(now, 'count = count + 1');
}

export function buildDecrement(now: Date): Statement {
  return buildUpdate(
    now,
    `count = CASE WHEN count > 0 THEN count - 1 ELSE target - 1 END,
    rounds = CASE WHEN count > 0 THEN rounds ELSE rounds - 1 END
    WHERE count > 0 OR (rounds > 0 AND target IS NOT NULL)`,
  );
}

export function buildTargetUpdate(now: Date, target: number | null): Statement {
  return buildUpdate(now, 'target = ?2', target);
}

export function buildCounterReset(now: Date): Statement {
  return buildUpdate(now, 'count = 0, rounds = 0');
}

export function buildVibrationUpdate(now: Date, flag: VibrationFlag, isOn: boolean): Statement {
  return buildUpdate(
    now,
    flag === 'vibrate' ? 'vibrate = ?2' : 'widget_vibrate = ?2',
    Number(isOn),
  );
}
