import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import common from './en/common.json';
import community from './en/community.json';
import discovery from './en/discovery.json';
import events from './en/events.json';
import following from './en/following.json';
import groups from './en/groups.json';
import market from './en/market.json';
import notifications from './en/notifications.json';
import organizing from './en/organizing.json';
import playing from './en/playing.json';
import roster from './en/roster.json';
import season from './en/season.json';

const [device] = getLocales();

/** Null for what a device may report and Intl rejects, such as the language "C" or "en_US". */
function localeOf(language, region) {
  try {
    return Intl.getCanonicalLocales(region ? `${language ?? 'en'}-${region}` : language)[0];
  } catch {
    return null;
  }
}

/** How this person writes numbers. */
export const locale = localeOf(device.languageCode, device.regionCode) ?? 'en';

/** English day and month names, in the order and with the clock of the person's region. */
export const dateLocale = localeOf('en', device.regionCode || 'GB') ?? 'en-GB';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      account,
      common,
      community,
      discovery,
      events,
      following,
      groups,
      market,
      notifications,
      organizing,
      roster,
      season,
      playing,
    },
  },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
