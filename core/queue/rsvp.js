// A person has one record for an event, which cancelling keeps and a later RSVP reuses.

/** What each new RSVP starts with. */
export const FRESH = {
  plusOnes: 0,
  promoteUntil: null,
  holdExpiresAt: null,
  added: false,
  priceCents: 0,
  paymentId: null,
  answered: true,
  confirmed: true,
  everyWeek: false,
  declinedAt: null,
  endedFrom: null,
  endReason: null,
};

// It has every field, since a copy that gains fields takes many times as long to make.
const BLANK = {
  ...FRESH,
  personId: null,
  userId: null,
  guestName: null,
  status: 'cancelled',
  place: 0,
  dueAt: null,
  unpaidHolds: 0,
  here: false,
  paid: false,
  turn: null,
  spotAt: null,
  droppedAt: null,
  passedOn: false,
  createdAt: null,
  updatedAt: null,
};

/** The record of someone who has had nothing to do with the event. */
export const blankRsvp = (personId, now) => ({
  ...BLANK,
  personId,
  userId: personId,
  createdAt: now,
  updatedAt: now,
});

/** The reasons for an RSVP's end that are the person's own doing. */
export const OWN_CHOICE = ['cancelled', 'left', 'every_week_off', 'account_deleted'];
