import { spanOfDay } from '../utils/days';
import { createPhone, server } from './support';

test('Discover’s map is never mirrored, keeps its markers through a zoom, and locates in silence', async () => {
  const position = { lat: process.env.EXPO_OS === 'ios' ? -20 : -22, lng: 135 };
  const olga = await server.person('Olga');
  for (const north of [0.01, 0.1])
    await server.group(olga, { ...position, lat: position.lat + north });
  const phone = createPhone({ position });
  phone.launch(`${server.url}/discover`);
  await phone.tap('Use my location');
  await phone.tap('Show map');
  const { style } = (await phone.labelled('Map')).props;
  expect(Object.assign({}, ...style).direction).toBe('ltr');

  if (phone.device.platform === 'ios') {
    const markers = () => phone.views('RNMapsMarker');
    const shown = () => markers().filter(({ props }) => props.opacity === 1);
    await phone.until(() => expect(shown()).toHaveLength(2));
    const before = markers();
    const region = {
      latitude: position.lat,
      longitude: 135,
      latitudeDelta: 20,
      longitudeDelta: 20,
    };
    phone.fire(phone.views('RNMapsMapView')[0], 'onRegionChangeComplete', {
      nativeEvent: { region },
    });
    await phone.until(() => expect(shown()).toHaveLength(1));
    expect(markers().map((marker, n) => marker === before[n])).toEqual([true, true]);
  }

  await phone.close();
  phone.launch(`${server.url}/discover`);
  const dialogs = () => phone.device.locationReads.map((read) => read.mayShowUserSettingsDialog);
  await phone.until(() => expect(dialogs().slice(0, 2)).toEqual([true, false]));
});

test('this weekend is the coming Saturday and Sunday, or the one under way', () => {
  const midnight = (date) => new Date(2027, 0, date).toISOString();
  for (const monday of [4, 11]) {
    for (let date = monday; date < monday + 7; date++) {
      expect(spanOfDay('weekend', new Date(2027, 0, date, 23, 59).getTime())).toEqual({
        from: midnight(monday + 5),
        until: midnight(monday + 7),
      });
    }
  }
});
