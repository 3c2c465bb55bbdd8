import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { patchCached } from '../../services/cache';
import { socket } from '../../services/socket';
import { liveFields } from '../events/useEvent';
import { useFrame } from '../useSocket';

// Rows that are only scrolled past are not worth a subscription.
const viewabilityConfig = { minimumViewTime: 500 };

/** Props for a list, which keep the spots of the events in view current. */
export function useLiveRows() {
  const focused = useIsFocused();
  const [inView, setInView] = useState([]);
  const stops = useRef([]);

  useEffect(() => {
    const earlier = stops.current;
    // The new ones first, so that a row that stays in view stays watched.
    stops.current = focused ? inView.map((id) => socket.watch(`event:${id}`)) : [];
    earlier.forEach((stop) => stop());
  }, [focused, inView]);
  useEffect(() => () => stops.current.splice(0).forEach((stop) => stop()), []);

  useFrame('event', (frame) => {
    if (!focused || !inView.includes(frame.id)) return;
    patchCached(frame.id, ({ version }) => (version > frame.version ? {} : liveFields(frame)));
  });

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const events = viewableItems.filter(({ item }) => item?.itemType === 'event');
    setInView(events.map(({ item }) => item.itemId));
  }, []);
  return { viewabilityConfig, onViewableItemsChanged };
}
