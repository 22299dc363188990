import dayjs from 'dayjs';
import 'dayjs/locale/ms-my';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/servicesContext';

const DATE_PATTERNS = {
  weekdayAndDate: 'dddd, D MMMM',
  shortDate: 'D MMM YYYY',
  month: 'MMMM',
  year: 'YYYY',
  weekday: 'ddd',
};

type Instant = Date | number | string;

export interface Formatters {
  formatDate(instant: Instant, pattern: keyof typeof DATE_PATTERNS): string;
  /** In the device's 12- or 24-hour format. */
  formatTime(instant: Instant, options?: { hasPeriod: boolean }): string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const dayjsLocale = i18n.language === 'ms' ? 'ms-my' : 'en';

  return useMemo(
    () => ({
      formatDate: (instant, pattern) =>
        dayjs(instant).locale(dayjsLocale).format(DATE_PATTERNS[pattern]),
      formatTime(instant, { hasPeriod } = { hasPeriod: true }) {
        const time = dayjs(instant);
        if (locale.uses24HourClock()) {
          return time.format('HH:mm');
        }
        const period = t(time.hour() < 12 ? 'common.beforeNoon' : 'common.afterNoon');
        return hasPeriod ? `${time.format('h:mm')} ${period}` : time.format('h:mm');
      },
    }),
    [dayjsLocale, locale, t],
  );
}
