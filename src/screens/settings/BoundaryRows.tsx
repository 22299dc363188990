import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SESSION_GLYPHS } from '../../components/atoms/Icon';
import { ActionRow } from '../../components/molecules/ActionRow';
import { Note } from '../../components/molecules/Note';
import { SESSIONS, type Session } from '../../data/types';
import type { SessionBoundaries } from '../../features/settings/settings';
import { useSettings } from '../../features/storesContext';
import { fromTimeOfDay, toTimeOfDay, type TimeOfDay } from '../../features/time/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/servicesContext';

export function BoundaryRows(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { locale, TimePicker } = useServices();
  const morningStart = useSettings(settings => settings.morningStart);
  const eveningStart = useSettings(settings => settings.eveningStart);
  const updateBoundaries = useSettings(settings => settings.updateBoundaries);
  const [editedSession, setEditedSession] = useState<Session | null>(null);
  const [rejected, setRejected] = useState<SessionBoundaries | null>(null);
  const boundaries = { morningStart, eveningStart };

  function formatBoundary(time: TimeOfDay): string {
    return formatTime(fromTimeOfDay(time));
  }

  async function saveBoundary(session: Session, time: Date): Promise<void> {
    setEditedSession(null);
    const newBoundaries = { ...boundaries, [`${session}Start`]: toTimeOfDay(time) };
    setRejected((await updateBoundaries(newBoundaries)) === 'outOfOrder' ? newBoundaries : null);
  }

  return (
    <>
      {SESSIONS.map(session => (
        <ActionRow
          key={session}
          glyph={SESSION_GLYPHS[session]}
          label={t(`settings.${session}Start`)}
          onPress={() => setEditedSession(session)}
          testID={`settings-${session}-start`}
          value={formatBoundary(boundaries[`${session}Start`])}
        />
      ))}
      {rejected && (
        <Note
          isError
          testID="settings-boundary-error"
          text={t('settings.boundariesOutOfOrder', {
            morningStart: formatBoundary(rejected.morningStart),
            eveningStart: formatBoundary(rejected.eveningStart),
          })}
        />
      )}
      {editedSession && (
        <TimePicker
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.save')}
          initialTime={fromTimeOfDay(boundaries[`${editedSession}Start`])}
          is24Hour={locale.uses24HourClock()}
          onCancel={() => setEditedSession(null)}
          onConfirm={time => saveBoundary(editedSession, time)}
          title={t(`settings.${editedSession}Start`)}
        />
      )}
    </>
  );
}
