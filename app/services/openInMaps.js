import { addressOf, hasPlacedPin } from '@activity-group-events/core/venues.js';
import { Linking, Platform } from 'react-native';
import { toast } from '../stores/overlays';
import { i18n } from '../locales/i18n';

// Android reads a label up to its first closing bracket.
const encode = (label) => encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');

const maps = Platform.select({
  ios: {
    pin: ({ lat, lng }, label) => `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`,
    search: (address) => `https://maps.apple.com/?q=${address}`,
  },
  android: {
    pin: ({ lat, lng }, label) => `geo:0,0?q=${lat},${lng}(${label})`,
    search: (address) => `geo:0,0?q=${address}`,
  },
  default: {
    pin: ({ lat, lng }) =>
      `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
    search: (address) => `https://www.openstreetmap.org/search?query=${address}`,
  },
});

function linkTo(venue) {
  if (venue.venueLink) return venue.venueLink;
  const address = encode(addressOf(venue));
  return hasPlacedPin(venue) ? maps.pin(venue, address) : maps.search(address);
}

/** A town alone is nowhere to be directed to. */
export const canOpenInMaps = (venue) =>
  Boolean(venue.venueLink || venue.venueLabel) || hasPlacedPin(venue);

/** Opens an item's venue for directions: by its link, else its placed pin, else its address. */
export const openInMaps = (venue) =>
  Linking.openURL(linkTo(venue)).catch(() =>
    toast(i18n.t('discovery:map.noApp'), { tone: 'danger' }),
  );
