import { phoneOf, server } from './support';

const DAY = 24 * 60;

test('a row takes my answers, and only a spot plans a reminder', async () => {
  const [olga, cat] = await server.people(2);
  const group = await server.group(olga);
  await cat.put(`/groups/${group.id}/membership`);
  const game = await server.event(olga, group, { capacity: 14 });
  await server.event(olga, group, {
    title: 'Cup final',
    startsAt: await server.inMinutes(5 * DAY),
    rsvpOpensAt: await server.inMinutes(2 * DAY),
    admission: 'turns',
    capacity: 14,
  });
  const phone = await phoneOf(cat, `/group/${group.id}`);
  const planned = () => [...phone.device.planned.keys()];

  await phone.tap('Ask: Cup final');
  await phone.see('Asked for a spot');
  await phone.tap('RSVP: Five-a-side');
  await phone.see('1/14');
  await phone.until(() => expect(planned()).toEqual([`reminder-${game.id}`]));

  await phone.tap('Can’t go: Five-a-side');
  await phone.see('You can’t go');
  await phone.until(() => expect(planned()).toEqual([]));
  expect((await cat.get(`/events/${game.id}`)).myAnswer).toBe('no');
});
