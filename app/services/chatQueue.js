import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { getCached } from './cache';
import { logger } from './logger';
import { socket } from './socket';
import { newId } from '../utils/ids';

// Each message has its own entry, so that two browser tabs never overwrite each other's.
const PREFIX = 'unsent-message:';

/** My messages that the server has not confirmed, oldest first. A refused one has a `refusal`. */
export const useChatQueue = create(() => ({ unsent: [] }));

const unsent = () => useChatQueue.getState().unsent;

const allBut = (clientId) => unsent().filter((message) => message.clientId !== clientId);

const show = (messages) =>
  useChatQueue.setState({ unsent: messages.sort((a, b) => a.place - b.place) });

const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

function keep(message) {
  show([...allBut(message.clientId), message]);
  AsyncStorage.setItem(PREFIX + message.clientId, JSON.stringify(message)).catch(logger.error);
}

const transmit = ({ groupId, body, imageUrl, clientId }) =>
  socket.send({ type: 'send', groupId, body, imageUrl, clientId });

/** Sends now or on the next connection. The server stores a `clientId` once, however often it comes. */
export function enqueue({ groupId, body, imageUrl, clientId = newId() }) {
  const place = Math.max(Date.now(), (unsent().at(-1)?.place ?? 0) + 1);
  const message = { senderId: getCached('/me').id, groupId, body, imageUrl, clientId, place };
  keep(message);
  transmit(message);
}

export function dequeue(clientId) {
  if (allBut(clientId).length === unsent().length) return;
  show(allBut(clientId));
  AsyncStorage.removeItem(PREFIX + clientId).catch(logger.error);
}

export function markUnsendable(clientId, refusal) {
  const message = unsent().find((candidate) => candidate.clientId === clientId);
  if (message) keep({ ...message, refusal });
}

export const sendQueue = () =>
  unsent()
    .filter(({ refusal }) => !refusal)
    .forEach(transmit);

const erase = (keys) => Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));

/** Sends what this person left unsent, and erases what anyone else did. */
export async function restoreQueue(senderId) {
  const entries = await AsyncStorage.multiGet(await storedKeys());
  const stored = entries.map(([, json]) => JSON.parse(json)).filter(Boolean);
  const isMine = (message) => message.senderId === senderId;
  show([
    ...new Map([...stored, ...unsent()].filter(isMine).map((one) => [one.clientId, one])).values(),
  ]);
  sendQueue();
  await erase(stored.filter((one) => !isMine(one)).map(({ clientId }) => PREFIX + clientId));
}

export const hideQueue = () => show([]);

export async function eraseQueue() {
  hideQueue();
  await erase(await storedKeys());
}
