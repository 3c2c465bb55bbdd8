import { useEffect, useRef } from 'react';
import { socket } from '../services/socket';

export function useFrame(type, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => socket.on(type, (frame) => latest.current(frame)), [type]);
}

export function useWatch(topic) {
  useEffect(() => (topic ? socket.watch(topic) : undefined), [topic]);
}
