import dayjs from 'dayjs';
import i18next from 'i18next';

import 'dayjs/locale/ar';
import 'dayjs/locale/de';
import 'dayjs/locale/tr';

import { getLanguage, localizeDigits } from './formatNumber';
import { KURMANJI_DATE_LOCALE, SORANI_DATE_LOCALE } from './kurdishDateLocales';

type Time = string | number | Date;

dayjs.locale(KURMANJI_DATE_LOCALE, undefined, true);
dayjs.locale(SORANI_DATE_LOCALE, undefined, true);

/** Formats in the device's time zone with a dayjs `template`. */
export function formatDate(time: Time, template: string): string {
  return localizeDigits(dayjs(time).locale(getLanguage()).format(template));
}

export function formatClockTime(time: Time): string {
  return formatDate(time, 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(time: Time): string {
  const today = dayjs();
  if (today.isSame(time, 'day')) return i18next.t('common.time.today');
  if (today.subtract(1, 'day').isSame(time, 'day')) return i18next.t('common.time.yesterday');
  if (today.add(1, 'day').isSame(time, 'day')) return i18next.t('common.time.tomorrow');

  const template = getLanguage() === 'de' ? 'D. MMMM' : 'D MMMM';
  return formatDate(time, today.isSame(time, 'year') ? template : `${template} YYYY`);
}

export function formatDayAndTime(time: Time): string {
  return i18next.t('common.time.dayAndTime', { day: formatDay(time), time: formatClockTime(time) });
}

/** "now", "12 min", "3 h", "2 d", and the date after a week. */
export function formatAge(time: Time, now: Time = Date.now()): string {
  const minuteCount = dayjs(now).diff(time, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return i18next.t('common.time.now');
  if (hourCount < 1) return i18next.t('common.time.minutes', { value: minuteCount });
  if (dayCount < 1) return i18next.t('common.time.hours', { value: hourCount });
  return dayCount < 7 ? i18next.t('common.time.days', { value: dayCount }) : formatDay(time);
}

/** "0:07", "12:30" or "1:02:03". */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.max(0, Math.floor(durationSeconds));
  const padValue = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return localizeDigits(
    `${hours > 0 ? `${hours}:${padValue(minutes)}` : minutes}:${padValue(seconds % 60)}`,
  );
}
