import { initialSchema } from './001-initial';

/** Append-only: the entry at index N upgrades `PRAGMA user_version` N to N + 1. */
export const MIGRATIONS: string[][] = [initialSchema];
