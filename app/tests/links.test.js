import { createPhone, server } from './support';

async function twoGroups() {
  const olga = await server.person('Olga');
  const groups = [];
  for (const name of ['Harbour Rovers', 'Hill Runners']) {
    groups.push(`${server.url}/group/${(await server.group(olga, { name })).id}`);
  }
  return groups;
}

test('a link that arrives while the app is still starting opens its screen', async () => {
  const [rovers] = await twoGroups();
  const phone = createPhone();
  phone.launch();
  phone.openLink(rovers);
  await phone.see('Harbour Rovers');
  expect(phone.route().name).toBe('Group');
});

test('a link that overtakes the one that started the app ends up on top', async () => {
  const [rovers, runners] = await twoGroups();
  const phone = createPhone();
  phone.launch(rovers);
  phone.openLink(runners);
  await phone.see('Hill Runners');
});
