import Focus from 'lucide-react-native/icons/focus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { colors, glow, layout, radius, size, space } from '../../styles/theme';
import { gestureHandler } from '../gestures';
import { IconButton, Tap } from '../ui';
import { Landmarks } from './Landmarks';
import { nameOfPins, PIN_SIZE, PinFace } from './PinFace';
import { bunchPins, fitView, isInView, toScreen, zoomed } from './projection';
import { Tiles } from './Tiles';
import { useMapGestures } from './useMapGestures';

// Without streets to go by, the map starts wide enough to show the neighbouring towns.
const SPAN_KM = { withTiles: 0.6, withLandmarks: 5 };
const CENTER_DOT = 14;
const CONTROLS = {
  width: size.target + space.xs,
  height: 3 * (size.target + space.xxs) + space.xxs,
};

const square = ({ x, y }, side) => ({ x, y, width: side, height: side });

const around = ({ x, y }, side) => ({
  left: x - side / 2,
  top: y - side / 2,
  width: side,
  height: side,
});

/** The view that fits the pins, until the person moves it or the centre jumps out of their sight. */
function useView(fitted, center) {
  const [moved, setMoved] = useState(null);
  const own = moved && { ...moved.view, width: fitted.width, height: fitted.height };
  const hasJumped = moved && (moved.center.lat !== center.lat || moved.center.lng !== center.lng);
  const view = !own || (hasJumped && !isInView(own, toScreen(own, center))) ? fitted : own;
  return {
    view,
    changeView: (change) =>
      setMoved((latest) => ({ center, view: change(latest === moved ? view : latest.view) })),
    resetView: view === fitted ? null : () => setMoved(null),
  };
}

function Pin({ bunch, selectedIds, onPress }) {
  const ids = bunch.pins.map(({ id }) => id);
  const face = <PinFace pins={bunch.pins} selected={ids.some((id) => selectedIds.includes(id))} />;
  const style = [styles.pin, around(bunch, size.target)];
  return onPress ? (
    <Tap label={nameOfPins(bunch.pins)} onPress={() => onPress(ids)} style={style}>
      {face}
    </Tap>
  ) : (
    <View role="img" aria-label={nameOfPins(bunch.pins)} style={[style, styles.inert]}>
      {face}
    </View>
  );
}

/** The app's own map, for where the system has none. `frame` is its measured size. */
export function DrawnMap({ frame, center, pins, selectedIds, onPressPin, onMovePin }) {
  const { GestureDetector } = gestureHandler();
  const { t } = useTranslation('discovery');
  const { tileUrl, tileCredit } = useConfig();
  const fitted = fitView(frame, center, pins, tileUrl ? SPAN_KM.withTiles : SPAN_KM.withLandmarks);
  const { view, changeView, resetView } = useView(fitted, center);
  const inPage = !onPressPin && !onMovePin;
  const gesture = useMapGestures({ view, changeView, pin: pins[0], onMovePin, inPage });
  const bunches = bunchPins(view, pins, PIN_SIZE).filter((bunch) => isInView(view, bunch));
  const middle = toScreen(view, center);
  const covers = [
    square(middle, CENTER_DOT),
    ...bunches.map((bunch) => square(bunch, PIN_SIZE)),
    { x: view.width, y: 0, width: 2 * CONTROLS.width, height: 2 * CONTROLS.height },
  ];
  const zoomBy = (levels) => () => changeView((current) => zoomed(current, levels));

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={inPage ? 'pan-y' : 'none'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {tileUrl ? (
            <Tiles view={view} url={tileUrl} credit={tileCredit} />
          ) : (
            <Landmarks view={view} center={center} covers={covers} />
          )}
          <View style={[styles.center, around(middle, CENTER_DOT)]} />
        </View>
      </GestureDetector>
      {bunches.map((bunch) => (
        <Pin key={bunch.pins[0].id} bunch={bunch} selectedIds={selectedIds} onPress={onPressPin} />
      ))}
      <View style={styles.controls}>
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          onPress={zoomBy(1)}
          style={styles.control}
        />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={zoomBy(-1)}
          style={styles.control}
        />
        {resetView && (
          <IconButton
            icon={Focus}
            label={t('map.reset')}
            onPress={resetView}
            style={styles.control}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pin: { ...layout.center, position: 'absolute' },
  inert: { pointerEvents: 'none' },
  center: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.pill,
    backgroundColor: colors.indigo,
    boxShadow: glow.line,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', top: space.xs, right: space.xs, gap: space.xxs },
  control: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
});
