import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagesIcon, PaletteIcon } from '../../components/atoms/icons';
import { RowGroup } from '../../components/molecules/RowGroup';
import { SegmentedRow } from '../../components/molecules/SegmentedRow';
import { TextControls } from '../../components/organisms/TextControls';
import { LANGUAGES } from '../../data/types';
import { THEME_PREFERENCES } from '../../features/settings/settings';
import { useTextOptions } from '../../features/settings/useTextOptions';
import { useSettings } from '../../features/storesContext';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const textOptions = useTextOptions();
  const selectedTheme = useSettings(settings => settings.theme);
  const updateSettings = useSettings(settings => settings.updateSettings);

  return (
    <RowGroup>
      <SegmentedRow
        glyph={LanguagesIcon}
        label={t('settings.language')}
        onSelect={lang => updateSettings({ lang })}
        options={LANGUAGES.map(value => ({ value, label: t(`settings.languageName.${value}`) }))}
        selectedValue={textOptions.lang}
        testID="settings-language"
      />
      <SegmentedRow
        glyph={PaletteIcon}
        label={t('settings.theme')}
        onSelect={theme => updateSettings({ theme })}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themeName.${value}`),
        }))}
        selectedValue={selectedTheme}
        testID="settings-theme"
      />
      <TextControls onChange={updateSettings} textOptions={textOptions} />
    </RowGroup>
  );
}
