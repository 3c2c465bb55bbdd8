import { useRef } from 'react';
import { gestureHandler } from '../gestures';
import { size } from '../../styles/theme';
import { isInView, panned, toPosition, toScreen, zoomed } from './projection';

const SIDEWAYS = [-10, 10];

/**
 * Dragging pans and pinching zooms. With `onMovePin`, a tap or a drag that starts on `pin` moves
 * it. A map that is `inPage` leaves drags that start upright to the page's scrolling.
 */
export function useMapGestures({ view, changeView, pin, onMovePin, inPage }) {
  const { Gesture } = gestureHandler();
  const draggingPin = useRef(false);

  function movePin(point) {
    if (!isInView(view, point)) return;
    // The ground stays where it is, though the centre may follow the pin.
    changeView((current) => current);
    onMovePin(toPosition(view, point));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin(({ x, y }) => {
      const point = onMovePin && pin && toScreen(view, pin);
      draggingPin.current = point && Math.hypot(point.x - x, point.y - y) < size.target * 0.75;
    })
    .onChange((drag) => {
      if (draggingPin.current) movePin(drag);
      else changeView((current) => panned(current, drag.changeX, drag.changeY));
    });
  if (inPage) pan.activeOffsetX(SIDEWAYS).failOffsetY(SIDEWAYS);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      changeView((current) => zoomed(current, Math.log2(scaleChange))),
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onMovePin))
    .onEnd((point, succeeded) => succeeded && movePin(point));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
