import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { ChevronLeftIcon, ChevronRightIcon, SunriseIcon } from '../../components/atoms/icons';
import { LoadFailure } from '../../components/molecules/LoadFailure';
import { MessageState } from '../../components/molecules/MessageState';
import { Page } from '../../components/molecules/Page';
import { addMonths, toMonthKey } from '../../features/history/calendar';
import { loadMonthHistory } from '../../features/history/historyQueries';
import { useStores, useToday } from '../../features/storesContext';
import { useLoad } from '../../hooks/useLoad';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { DaySessions } from './DaySessions';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { database, todayStore } = useStores();
  const today = useToday(state => state.date);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = toMonthKey(selectedDate);
  const load = useCallback(() => loadMonthHistory(database, month), [database, month]);
  const { data: history, hasFailed, retry } = useLoad(load);

  function moveMonth(monthCount: number): void {
    const newMonth = addMonths(month, monthCount);
    setSelectedDate(newMonth === toMonthKey(today) ? today : `${newMonth}-01`);
  }

  function startRecitation(): void {
    const { date, session, version } = todayStore.getState();
    navigation.replace('Recitation', { date, session, version });
  }

  return (
    <Page
      actions={
        <>
          <IconButton
            glyph={ChevronLeftIcon}
            label={t('calendar.previousMonth')}
            onPress={() => moveMonth(-1)}
            testID="calendar-previous"
          />
          <IconButton
            glyph={ChevronRightIcon}
            label={t('calendar.nextMonth')}
            onPress={() => moveMonth(1)}
            testID="calendar-next"
          />
        </>
      }
      eyebrow={formatDate(selectedDate, 'year')}
      title={formatDate(selectedDate, 'month')}
    >
      {hasFailed && <LoadFailure onRetry={retry} />}
      {history && (
        <MonthGrid
          completions={history.completions}
          onSelectDate={setSelectedDate}
          selectedDate={selectedDate}
          today={today}
        />
      )}
      {history?.hasHistory === true && (
        <DaySessions completions={history.completions} date={selectedDate} />
      )}
      {history?.hasHistory === false && (
        <MessageState
          description={t('calendar.emptyDescription')}
          glyph={SunriseIcon}
          testID="calendar-empty"
          title={t('calendar.emptyTitle')}
        >
          <Button
            label={t('calendar.startReciting')}
            onPress={startRecitation}
            testID="calendar-start"
          />
        </MessageState>
      )}
    </Page>
  );
}
