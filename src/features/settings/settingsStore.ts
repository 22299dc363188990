import { createStore, type StoreApi } from 'zustand';

import type { Refresh } from '../../database/database';
import type { Dependencies } from '../dependencies';
import {
  areBoundariesOrdered,
  parseSettings,
  type SessionBoundaries,
  type Settings,
} from './settings';
import { buildSettingsUpdate, readStoredSettings } from './settingsRepository';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Omit<Settings, keyof SessionBoundaries>>): Promise<boolean>;
  updateBoundaries(boundaries: SessionBoundaries): Promise<'saved' | 'notSaved' | 'outOfOrder'>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore({
  database,
  noticeStore,
  services,
}: Dependencies): Promise<SettingsStore> {
  const deviceLanguageCode = services.locale.getLanguageCode();
  const storedSettings = await database.read(readStoredSettings);

  const refresh: Refresh = async query => {
    const previousLanguage = store.getState().lang;
    store.setState(parseSettings(await readStoredSettings(query), deviceLanguageCode));
    if (store.getState().lang !== previousLanguage) {
      services.widgets.refresh();
    }
  };

  function saveSettings(changes: Partial<Settings>): Promise<boolean> {
    const write = database.write(buildSettingsUpdate(changes), refresh);
    return noticeStore.getState().reportWrite(write);
  }

  const store = createStore<SettingsState>(() => ({
    ...parseSettings(storedSettings, deviceLanguageCode),
    updateSettings: saveSettings,
    async updateBoundaries(boundaries) {
      if (!areBoundariesOrdered(boundaries)) {
        return 'outOfOrder';
      }
      return (await saveSettings(boundaries)) ? 'saved' : 'notSaved';
    },
  }));
  return store;
}
