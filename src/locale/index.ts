export { useTranslation } from 'react-i18next';

export { formatNumber, getLanguage, localizeDigits } from './formatNumber';
export {
  formatAge,
  formatClockTime,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatDuration,
} from './formatTime';
export { initializeI18n } from './i18n';
export { isRtlLanguage, LANGUAGE_NAMES, resolveLanguage } from './languages';
export { formatHandle, getTextDirection, isolateText } from './textDirection';
export { translateError, translateFieldError } from './translateError';
