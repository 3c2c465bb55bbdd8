import { useEffect } from 'react';
import { socket } from '../services/socket';
import { useStable } from './useStable';

export function useFrame(type, handler) {
  const handle = useStable(handler);
  useEffect(() => socket.on(type, handle), [type, handle]);
}

export function useWatch(topic) {
  useEffect(() => (topic ? socket.watch(topic) : undefined), [topic]);
}
