import { api } from './api';
import { refresh, setCached } from './cache';

export const homeOf = ({ homeLabel, homeLat, homeLng }) =>
  homeLat == null ? null : { label: homeLabel, lat: homeLat, lng: homeLng };

/** Turns a form's `home` place, if it has one, into the profile's three fields. */
export const toProfileChanges = ({ home, ...changes }) => ({
  ...changes,
  ...(home && { homeLabel: home.label, homeLat: home.lat, homeLng: home.lng }),
});

export async function saveProfile(changes) {
  setCached('/me', await api.patch('/me', changes));
  // Matches follow my interests, and my name and photo are on rosters.
  refresh('/groups', '/events');
}
