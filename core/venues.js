// A venue is an item's `venueLabel`, `venueLink`, `lat` and `lng`, with the `venueTown` that the
// server gives it if nobody placed its pin.

/** A web address whose host, the first group, is what it seems. */
export const VENUE_LINK = /^https?:\/\/((?:[a-z\d-]+\.)+[a-z]{2,})(?:[/?#]\S*)?$/i;

export const hostOfLink = (link) => VENUE_LINK.exec(link)[1].toLowerCase();

/** The link in what a maps app shares, which may have words round it or lack its https://. */
export function findVenueLink(pasted) {
  const withScheme = (word) => (/^[\w.-]+\/./.test(word) ? `https://${word}` : word);
  return (
    pasted
      .split(/\s+/)
      .map(withScheme)
      .find((word) => VENUE_LINK.test(word)) ?? null
  );
}

export const hasPlacedPin = ({ venueTown }) => venueTown === null;

/** What a maps app or a calendar is given to look up. A town's label may say what it is near. */
export const addressOf = ({ venueLabel, venueTown }) =>
  [venueLabel, venueTown?.replace(/ \(near .*\)/, '')].filter(Boolean).join(', ');
