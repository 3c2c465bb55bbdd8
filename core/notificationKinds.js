/** What a group tells all its members about its events and listings. */
export const NEWS_KINDS = ['new_event', 'new_listing', 'rsvp_opened', 'date_skipped'];

/** The toggle that silences a kind. Every other kind concerns the person's own spot, money or membership. */
export const TOGGLE_OF_KIND = {
  ...Object.fromEntries(NEWS_KINDS.map((kind) => [kind, 'newEvents'])),
  chat: 'chat',
  board: 'board',
  reminder: 'reminders',
  receipt: 'receipts',
};

/** Each is on until the person turns it off. `digest` is the news mail, and silences no kind. */
export const TOGGLES = [...new Set(Object.values(TOGGLE_OF_KIND)), 'digest'];

/** Whether the kind gets a mail of its own when it stays unread. */
export const isMailed = (kind) => kind === 'reminder' || !TOGGLE_OF_KIND[kind];
