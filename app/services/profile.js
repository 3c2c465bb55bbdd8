import { api } from './api';
import { getCached, refresh, setCached } from './cache';
import { followProfile } from './discoverPlace';

export const homeOf = ({ homeLabel, homeLat, homeLng }) =>
  homeLat == null ? null : { label: homeLabel, lat: homeLat, lng: homeLng };

/** Turns a form's `home` place, if it has one, into the profile's three fields. */
export const toProfileChanges = ({ home, ...changes }) => ({
  ...changes,
  ...(home && { homeLabel: home.label, homeLat: home.lat, homeLng: home.lng }),
});

export async function saveProfile(changes) {
  const before = getCached('/me');
  const saved = await api.patch('/me', changes);
  setCached('/me', saved);
  followProfile(before, saved);
  // Matches follow my interests, and my name and photo are on rosters.
  refresh('/groups', '/events');
}
