import { createPhone, phoneOf, server } from './support';

const expectShared = (phone, count) =>
  phone.until(() => expect(phone.device.shared).toHaveLength(count));

test('the share sheet gets a link that opens the same event on a friend’s phone', async () => {
  const olga = await server.person('Olga');
  const event = await server.event(olga, await server.group(olga), { title: 'Floodlit final' });
  const phone = createPhone();
  phone.launch(`activitygroupevents://event/${event.id}`);
  await phone.see('Floodlit final');
  await phone.tap('Share');
  await expectShared(phone, 1);
  const [title, facts, link] = phone.device.shared[0].message.split('\n');
  expect([title, link]).toEqual(['Floodlit final', `${server.url}/event/${event.id}`]);
  expect(facts).toMatch(/ · \d+:\d\d/);
  await phone.close();

  const friend = createPhone();
  friend.launch(link);
  await friend.see('Floodlit final');
});

test('a roster goes to the share sheet as a file that Excel reads, and as it is now', async () => {
  const [olga, zoe] = [await server.person('Olga'), await server.person('Zoë')];
  const event = await server.event(olga, await server.group(olga));
  const phone = await phoneOf(olga, `/event/${event.id}/roster`);
  await phone.tap('More');
  await phone.tap('Export as CSV');
  await expectShared(phone, 1);

  await zoe.put(`/events/${event.id}/rsvp`);
  await phone.tap('More');
  await phone.tap('Export as CSV');
  await expectShared(phone, 2);
  const [empty, latest] = phone.device.shared;
  expect(empty.text).not.toContain('Zoë');
  expect(latest).toMatchObject({
    uri: expect.stringMatching(/^file:\/\/\/cache\/roster-[\d-]+\.csv$/),
    mimeType: 'text/csv',
    text: expect.stringMatching(/^\uFEFF[^\uFEFF]+Zoë/),
  });
});
