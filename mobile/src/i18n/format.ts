// Dates and numbers, written the way the chosen language writes them.
import { pickLanguage, type Language } from '@hereabouts/common';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from './instance';

type Moment = Date | string | number;

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, es, de, fr };

function formatsFor(language: Language) {
  const t = i18n.getFixedT(language);
  const write = (moment: Moment, pattern: string) =>
    format(moment, pattern, { locale: DATE_LOCALES[language] });

  return {
    /** "now", "18 min ago", "3 h ago", "2 d ago", then the date. The future is "now": clocks differ. */
    relativeTime: (moment: Moment, now: Moment = Date.now()): string => {
      const minutes = differenceInMinutes(now, moment);
      const hours = differenceInHours(now, moment);
      const days = Math.floor(hours / 24);
      if (minutes < 1) return t('time.now');
      if (hours < 1) return t('time.minutesAgo', { minutes });
      if (days < 1) return t('time.hoursAgo', { hours });
      return days < 7 ? t('time.daysAgo', { count: days }) : write(moment, 'PP');
    },
    /** "Today", "Yesterday", the weekday, then the date. */
    dayLabel: (moment: Moment, now: Moment = Date.now()): string => {
      const days = differenceInCalendarDays(now, moment);
      if (days < 1) return t('time.today');
      if (days === 1) return t('time.yesterday');
      return write(moment, days < 7 ? 'EEEE' : 'PP');
    },
    /** "Mar 9, 2027" */
    date: (moment: Moment) => write(moment, 'PP'),
    /** "March 2027" */
    joinDate: (moment: Moment) => write(moment, 'LLLL y'),
    number: (value: number, maximumFractionDigits = 0) =>
      value.toLocaleString(language, { maximumFractionDigits }),
  };
}

/** A hook, so that whatever shows a date or a number follows a change of language. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => formatsFor(pickLanguage([language])), [language]);
}
