import MapPin from 'lucide-react-native/icons/map-pin';
import { formatDistance } from '../../utils/distance';

/** A row's line for where something is and how far away, as far as those are known. */
export function placeLine(place, distanceKm) {
  const parts = [place, distanceKm != null && formatDistance(distanceKm)].filter(Boolean);
  return parts.length > 0 && { icon: MapPin, text: parts.join(' · ') };
}
