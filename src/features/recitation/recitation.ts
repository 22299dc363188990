import { getLitanyItems } from '../../data/contentSource';
import type { ContentItem } from '../../data/types';
import type { Dependencies } from '../dependencies';
import type { SettingsStore } from '../settings/settingsStore';
import { loadCountStore, type CountStore } from './countStore';
import { createReaderStore, type ReaderStore } from './readerStore';
import type { RecitationKey } from './sessionDay';

/** One visit to the reader. It keeps its `key` even if a session boundary passes. */
export interface Recitation {
  key: RecitationKey;
  items: ContentItem[];
  countStore: CountStore;
  readerStore: ReaderStore;
}

export async function loadRecitation(
  dependencies: Dependencies & { settingsStore: SettingsStore },
  key: RecitationKey,
): Promise<Recitation> {
  const { content, vibration } = dependencies.services;
  const items = getLitanyItems(content, key.session, key.version);
  const countStore = await loadCountStore(dependencies, key, items);
  const readerStore = createReaderStore(items, countStore, () => {
    if (dependencies.settingsStore.getState().vibrate && vibration.isSupported()) {
      vibration.vibrateShort();
    }
  });
  return { key, items, countStore, readerStore };
}
