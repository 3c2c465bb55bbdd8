import { createPhone, market, phoneOf, server } from './support';

// What a browser never runs: the system's pickers, map, web view and browser sheet.

const { fetch } = global.outside;

const viewOf = (phone, type) =>
  phone.until(() => {
    expect(phone.views(type).length).toBeGreaterThan(0);
    return phone.views(type)[0];
  });

async function pickStart(phone, mode, date) {
  const label = `Starts: ${mode}`;
  if (phone.device.platform === 'android') {
    phone.device.datesToPick.push(date);
    await phone.tap(new RegExp(`^${label}`));
  } else {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    phone.fire(await phone.labelled(label), 'onChange', { nativeEvent });
  }
}

/** On Apple's map the system drags the marker. Android has the app's own, with the pin in its middle. */
async function dragPinEast(phone, from) {
  if (phone.device.platform === 'ios') {
    const marker = await viewOf(phone, 'RNMapsMarker');
    expect(marker.props.draggable).toBe(true);
    const coordinate = { latitude: from.lat, longitude: from.lng + 0.01 };
    phone.fire(marker, 'onDragEnd', { nativeEvent: { coordinate } });
  } else {
    await phone.labelled('Zoom in');
    phone.drag(...[195, 220, 260].map((x) => ({ x, y: 400 })));
  }
}

test('an event has the picked time on the venue’s clock, and the place that its pin was dragged to', async () => {
  const olga = await server.person('Olga');
  const group = await server.group(olga, { city: 'Tokyo', lat: 35.68, lng: 139.69 });
  const year = new Date().getFullYear() + 1;
  const phone = await phoneOf(olga, `/group/${group.id}/new-event`);
  const isIos = phone.device.platform === 'ios';
  const showing = (mode, text, date) =>
    isIos
      ? phone.until(async () =>
          expect((await phone.labelled(`Starts: ${mode}`)).props.date).toBe(+date),
        )
      : phone.see(text);

  await phone.type('Title', 'Evening futsal');
  await phone.tap('Next');
  const [day, time] = [new Date(year, 0, 2, 12), new Date(2001, 0, 15, 20, 45)];
  await pickStart(phone, 'date', day);
  await showing('date', `Jan 2, ${year}`, day);
  await pickStart(phone, 'time', time);
  await showing('time', /^8:45\sPM$/, time);
  await phone.tap('Next');
  await phone.type('Venue', 'Rooftop court');
  await dragPinEast(phone, group);
  await phone.tap('Next');
  await phone.tap('Post event');

  await phone.until(() => expect(phone.route().name).toBe('Event'));
  const event = await olga.get(`/events/${phone.route().params.eventId}`);
  expect(event.startsAt).toBe(`${year}-01-02T11:45:00.000Z`);
  expect(event.lat).toBeCloseTo(group.lat, 3);
  expect(event.lng).toBeGreaterThan(group.lng + 0.001);
});

test('the card page opens without the session, and the app learns of the payment from the server', async () => {
  const listing = await (await market.openShop(server)).listing();
  const sam = await server.person('Sam');
  const phone = await phoneOf(sam, `/checkout/listing/${listing.id}`);
  await phone.tap(/^Pay /);

  const { uri, headers } = (await viewOf(phone, 'RNCWebView')).props.newSource;
  const [token] = phone.device.keychain.values();
  expect(JSON.stringify([uri, headers])).not.toContain(token);
  expect((await fetch(uri)).status).toBe(200);

  await market.tryCard(
    server.visitor,
    await sam.get(`/payments/${phone.route().params.paymentId}`),
  );
  await phone.see('You’re registered');
});

async function phoneOnCardPage() {
  const listing = await (await market.openShop(server)).listing();
  const phone = await phoneOf(await server.person('Sam'), `/checkout/listing/${listing.id}`);
  await phone.tap(/^Pay /);
  await viewOf(phone, 'RNCWebView');
  return phone;
}

test('Back on the card page returns to the order, from which the payment goes on', async () => {
  const phone = await phoneOnCardPage();
  if (phone.device.platform === 'android') phone.pressBack();
  else await phone.tap('Back');

  await phone.tap(/^Pay /);
  await viewOf(phone, 'RNCWebView');
});

test('the card page opens a bank’s app that the system will not say it has', async () => {
  const phone = await phoneOnCardPage();
  const { Linking, NativeModules } = require('react-native');
  const loads = (NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier = jest.fn());
  Linking.canOpenURL = async () => false;
  Linking.openURL = jest.fn(async (url) => {
    if (!url.startsWith('mybank:')) throw new Error(`Unable to open URL: ${url}`);
  });
  const page = await viewOf(phone, 'RNCWebView');
  const urls = ['https://bank.example/3ds', 'about:srcdoc', 'mybank://confirm', 'other://confirm'];
  for (const url of urls) {
    phone.fire(page, 'onShouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });
  }

  expect(loads.mock.calls.map(([isLoaded]) => isLoaded)).toEqual([true, true, false, false]);
  expect(Linking.openURL.mock.calls.flat()).toEqual(urls.slice(2));
  await phone.see(/That app isn’t on this phone/);
});

test('the provider’s answer comes back through the app’s scheme, and signs the person in', async () => {
  const phone = createPhone();
  phone.device.inBrowser = async (url) => {
    const page = await (await fetch(url)).text();
    const action = /action="(.+?)"/.exec(page)[1].replaceAll('&#x2F;', '/');
    const answer = `state=${new URL(url).searchParams.get('state')}&code=000000`;
    const reply = await fetch(`${server.url}${action}?${answer}`, { redirect: 'manual' });
    return reply.headers.get('location');
  };
  phone.launch('activitygroupevents://sign-in');

  await phone.tap('Continue with Demo ID');
  await phone.see('What should people call you?');
  expect(phone.device.keychain.size).toBe(1);
});
