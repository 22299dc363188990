import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '../storesContext';
import type { Settings } from './settings';

/** The result keeps its identity until one of its values changes. */
export function useTextOptions(): Pick<Settings, 'lang' | 'arabicSize' | 'translit'> {
  return useSettings(
    useShallow(({ lang, arabicSize, translit }) => ({ lang, arabicSize, translit })),
  );
}
