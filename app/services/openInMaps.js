import { Linking, Platform } from 'react-native';
import { toast } from '../stores/overlays';
import { i18n } from '../locales/i18n';

// Android reads a label up to its first closing bracket.
const encode = (label) => encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');

const addressOf = Platform.select({
  ios: ({ lat, lng, label }) => `https://maps.apple.com/?ll=${lat},${lng}&q=${encode(label)}`,
  android: ({ lat, lng, label }) => `geo:0,0?q=${lat},${lng}(${encode(label)})`,
  default: ({ lat, lng }) =>
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
});

/** Hands a `{lat, lng, label}` to the device's own maps, for directions. */
export const openInMaps = (place) =>
  Linking.openURL(addressOf(place)).catch(() =>
    toast(i18n.t('discovery:map.noApp'), { tone: 'danger' }),
  );
