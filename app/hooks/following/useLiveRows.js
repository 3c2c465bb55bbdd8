import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { patchCached } from '../../services/cache';
import { socket } from '../../services/socket';
import { liveFields } from '../events/useEvent';
import { useFrame } from '../useSocket';

// Rows that are only scrolled past are not worth a subscription.
const viewabilityConfig = { minimumViewTime: 500 };

/** Props for a list of `rows`, which keep the spots of the events in view current. */
export function useLiveRows(rows) {
  const focused = useIsFocused();
  // Indexes are kept, not rows: the list reports nothing when a new row moves to an index in view.
  const [indexes, setIndexes] = useState([]);
  const topics = indexes
    .map((index) => rows[index])
    .filter((row) => focused && row?.itemType === 'event')
    .map(({ itemId }) => `event:${itemId}`)
    .join();
  const stops = useRef([]);

  useEffect(() => {
    const earlier = stops.current;
    // The new ones first, so that a row that stays in view stays watched.
    stops.current = topics ? topics.split(',').map(socket.watch) : [];
    earlier.forEach((stop) => stop());
  }, [topics]);
  useEffect(() => () => stops.current.splice(0).forEach((stop) => stop()), []);

  useFrame('event', (frame) => {
    if (!focused) return;
    patchCached(frame.id, ({ version }) => (version > frame.version ? {} : liveFields(frame)));
  });

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setIndexes(viewableItems.map(({ index }) => index)),
    [],
  );
  return { viewabilityConfig, onViewableItemsChanged };
}
