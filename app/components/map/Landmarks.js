import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useDebounced } from '../../hooks/useDebounced';
import { useTownsNear } from '../../hooks/usePlaces';
import { colors, hues, tint } from '../../styles/theme';
import { formatDistance } from '../../utils/distance';
import { Text } from '../ui';
import { isInView, pointsPerKm, tilesOf, toScreen } from './projection';

const RINGS_KM = [0.1, 0.2, 0.5, 1, 2, 5, 10, 25, 50, 100, 250, 500];
const SMALLEST_TOWN = 14;
const SMALLEST_RING = 34;
const PEOPLE_PER_KM2 = 6000;
const MAX_SEARCH_KM = 1000;
const LABEL = { height: 16, clearance: 44, perLetter: 7.5, padding: 8, drops: [0, 16, 28] };

function useTowns(view) {
  const reachKm = Math.hypot(view.width, view.height) / 2 / pointsPerKm(view);
  return useTownsNear({
    lat: useDebounced(view.lat.toFixed(2)),
    lng: useDebounced(view.lng.toFixed(2)),
    radiusKm: useDebounced(Math.min(Math.ceil(reachKm), MAX_SEARCH_KM)),
  });
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const fitsIn = (view, { x, y, width, height }) =>
  isInView(view, { x: x - width / 2, y: y - height / 2 }) &&
  isInView(view, { x: x + width / 2, y: y + height / 2 });

/** The labels that fit, in order of importance. One whose point is covered goes beneath it. */
function placeLabels(view, labels, covers) {
  const taken = [...covers];
  const isFree = (box) => fitsIn(view, box) && !taken.some((other) => overlap(box, other));
  return labels.flatMap((label) => {
    const width = label.text.length * LABEL.perLetter + LABEL.padding;
    const box = LABEL.drops
      .map((drop) => ({ ...label, y: label.y + drop, width, height: LABEL.height }))
      .find(isFree);
    if (!box) return [];
    taken.push({ ...box, height: LABEL.clearance });
    return box;
  });
}

const gridOf = (view) =>
  tilesOf(view)
    .flatMap(({ frame: { left, top, width } }) =>
      [0, 0.25, 0.5, 0.75].map(
        (part) => `M${left + part * width} ${top}v${width}M${left} ${top + part * width}h${width}`,
      ),
    )
    .join('');

/**
 * The ground of a map without tiles: towns that glow by their size, and rings of distance from the
 * centre. `covers` are the boxes, by their middles, of what is drawn over it.
 */
export function Landmarks({ view, center, covers }) {
  const glowId = useId();
  const scale = pointsPerKm(view);
  const middle = toScreen(view, center);
  const rings = RINGS_KM.map((km) => ({ km, r: km * scale })).filter(
    ({ r }) => r >= SMALLEST_RING && r <= 3 * Math.max(view.width, view.height),
  );
  const towns = useTowns(view).map((town) => ({
    ...toScreen(view, town),
    key: `${town.lat},${town.lng},${town.name}`,
    text: town.name,
    r: Math.max(Math.sqrt(town.population / PEOPLE_PER_KM2 / Math.PI) * scale, SMALLEST_TOWN),
  }));
  const ringLabels = rings.map(({ km, r }) => ({
    key: km,
    text: formatDistance(km),
    color: 'accent',
    x: middle.x - r * Math.cos(Math.PI / 8),
    y: middle.y + r * Math.sin(Math.PI / 8),
  }));

  return (
    <View aria-hidden style={styles.ground}>
      <Svg width={view.width} height={view.height}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={hues.blue} stopOpacity={0.16} />
            <Stop offset={1} stopColor={hues.blue} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={gridOf(view)} stroke={colors.faint} fill="none" />
        {towns.map(({ key, x, y, r }) => (
          <Circle key={key} cx={x} cy={y} r={r} fill={`url(#${glowId})`} />
        ))}
        {rings.map(({ km, r }) => (
          <Circle
            key={km}
            cx={middle.x}
            cy={middle.y}
            r={r}
            fill="none"
            stroke={tint(colors.orchid, 0.6)}
            strokeDasharray="3 5"
          />
        ))}
      </Svg>
      {placeLabels(view, [...ringLabels, ...towns], covers).map(
        ({ key, text, color = 'muted', x, y, width, height }) => (
          <Text
            key={key}
            center
            variant="caption"
            color={color}
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { left: x - width, top: y - height / 2, width: 2 * width }]}
          >
            {text}
          </Text>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', userSelect: 'none' },
});
