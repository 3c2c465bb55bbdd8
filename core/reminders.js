import { addMinutes, DAY } from './time.js';

/** How long before the start people are reminded, in minutes. The phone plans for the same moment. */
export const REMINDER_LEAD = DAY;

export const reminderTime = ({ startsAt }) => addMinutes(startsAt, -REMINDER_LEAD);
