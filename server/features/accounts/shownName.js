import { raw } from '#platform/sql.js';

/** SQL for the name that others see of the `users` row joined under this alias. */
export const shownName = (user) =>
  raw(`case when ${user}.deleted_at is null then ${user}.display_name else 'Deleted account' end`);
