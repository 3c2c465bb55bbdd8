import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from '../locales/en/account.json';
import common from '../locales/en/common.json';
import community from '../locales/en/community.json';
import discovery from '../locales/en/discovery.json';
import events from '../locales/en/events.json';
import following from '../locales/en/following.json';
import groups from '../locales/en/groups.json';
import market from '../locales/en/market.json';
import notifications from '../locales/en/notifications.json';

const [device] = getLocales();

/** How this person writes numbers. The device's own tag may be one that Intl rejects. */
export const locale = [device.languageCode ?? 'en', device.regionCode].filter(Boolean).join('-');

/** English day and month names, in the order and with the clock of the person's region. */
export const dateLocale = `en-${device.regionCode ?? 'GB'}`;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: { account, common, community, discovery, events, following, groups, market, notifications },
  },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
