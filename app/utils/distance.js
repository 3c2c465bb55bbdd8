import { i18n, locale } from '../locales/i18n';

export function formatDistance(km) {
  const shown = Math.max(km, 0.1).toLocaleString(locale, {
    maximumFractionDigits: km < 10 ? 1 : 0,
  });
  return i18n.t('km', { distance: shown });
}
