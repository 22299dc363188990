import type { Database } from '../database/database';
import type { Services } from '../services/types';
import type { NoticeStore } from './notice/noticeStore';

/** What every feature store is built on. */
export interface Dependencies {
  database: Database;
  noticeStore: NoticeStore;
  services: Services;
}
