/** Each is on until the person turns it off. `digest` is the news mail, and silences no kind. */
export const TOGGLES = ['newEvents', 'chat', 'board', 'reminders', 'receipts', 'digest'];
