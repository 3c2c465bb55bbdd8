import { useEffect } from 'react';
import { socket } from '../services/socket';
import { useStable } from './useStable';

export function useFrame(type, handler) {
  const handle = useStable(handler);
  useEffect(() => socket.on(type, handle), [type, handle]);
}

/** Frames are not kept for a socket that was away, and a server that was cut off has missed some. */
export function useMissedFrames(handler) {
  useFrame('ready', handler);
  useFrame('resync', handler);
}

export function useWatch(topic) {
  useEffect(() => (topic ? socket.watch(topic) : undefined), [topic]);
}
