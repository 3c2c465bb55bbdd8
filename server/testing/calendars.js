import assert from 'node:assert/strict';
import ICAL from 'ical.js';

/** A calendar's entries, as an independent parser reads them. */
export async function readCalendar(url) {
  const response = await fetch(url);
  assert.match(response.headers.get('content-type'), /^text\/calendar/);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      component,
    );
    const [startsAt, endsAt] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    const [status, geo] = ['status', 'geo'].map((name) => component.getFirstPropertyValue(name));
    return { uid, sequence, summary, location, description, startsAt, endsAt, status, geo };
  });
}

export const calendarOf = async (person) => readCalendar((await person.get('/me/calendar')).url);

export const groupCalendarUrl = (server, group) => `${server.url}/groups/${group.id}/calendar.ics`;
