import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../utils/ids';
import { socket } from '../socket';
import { systemTray } from './systemTray';

const DEVICE_TOKEN = 'push-token';

async function register() {
  const token = (await AsyncStorage.getItem(DEVICE_TOKEN)) ?? newId();
  await AsyncStorage.setItem(DEVICE_TOKEN, token);
  return token;
}

function onReceive(handler) {
  let missed = [];
  const stops = [
    socket.on('notification', (notification) => {
      if (notification.missed) missed.push(notification);
      else handler([notification]);
    }),
    // The unread count ends the catch-up that follows a connect.
    socket.on('inbox', () => {
      if (missed.length > 0) handler(missed);
      missed = [];
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * How notifications reach this device; this one needs no vendor, and uses the app's own socket.
 * `register()` resolves to the device's token. `onReceive` hands over lists of notifications, oldest
 * first, and `onOpen` the `{id, link}` of a tapped one. Both return their unsubscribe.
 */
export const PushGateway = { register, onReceive, onOpen: systemTray.onOpen };
