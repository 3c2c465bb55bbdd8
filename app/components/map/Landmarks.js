import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useApi } from '../../hooks/useApi';
import { useDebounced } from '../../hooks/useDebounced';
import { colors, hues, tint } from '../../styles/theme';
import { formatDistance } from '../../utils/distance';
import { Text } from '../ui';
import { PIN_SIZE } from './PinFace';
import { isInView, pointsPerKm, tilesOf, toScreen } from './projection';

const RINGS_KM = [0.1, 0.2, 0.5, 1, 2, 5, 10, 25, 50, 100, 250, 500];
const SMALLEST_RING = 34;
const PEOPLE_PER_KM2 = 9000;
const MAX_SEARCH_KM = 1000;
const LABEL = { height: 16, perLetter: 7.5, padding: 8 };
const NO_TOWNS = [];

function useTowns(view) {
  const reachKm = Math.hypot(view.width, view.height) / 2 / pointsPerKm(view);
  const params = {
    lat: useDebounced(view.lat.toFixed(2)),
    lng: useDebounced(view.lng.toFixed(2)),
    radiusKm: useDebounced(Math.min(Math.ceil(reachKm), MAX_SEARCH_KM)),
    limit: 60,
  };
  const options = { params, staleTime: Infinity, meta: { persist: false } };
  const { data } = useApi('/places/near', { ...options, placeholderData: (previous) => previous });
  return data?.items ?? NO_TOWNS;
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** The labels that fit, in order of importance, clear of each other and of the pins. */
function placeLabels(view, labels, bunches) {
  const taken = bunches.map(({ x, y }) => ({ x, y, width: PIN_SIZE, height: PIN_SIZE }));
  const placed = [];
  for (const label of labels) {
    const width = label.text.length * LABEL.perLetter + LABEL.padding;
    const box = { ...label, width, height: LABEL.height };
    const corners = [-1, 1].map((side) => ({
      x: box.x + (side * width) / 2,
      y: box.y + (side * box.height) / 2,
    }));
    if (!corners.every((corner) => isInView(view, corner))) continue;
    if (taken.some((other) => overlap(box, other))) continue;
    taken.push({ ...box, height: box.height * 2 });
    placed.push(box);
  }
  return placed;
}

const gridOf = (view) =>
  tilesOf(view)
    .flatMap(({ frame: { left, top, width } }) =>
      [0, 0.25, 0.5, 0.75].map(
        (part) => `M${left + part * width} ${top}v${width}M${left} ${top + part * width}h${width}`,
      ),
    )
    .join('');

/** The ground of a map without tiles: towns by their size, and rings of distance from the centre. */
export function Landmarks({ view, center, bunches }) {
  const scale = pointsPerKm(view);
  const middle = toScreen(view, center);
  const rings = RINGS_KM.map((km) => ({ km, r: km * scale })).filter(
    ({ r }) => r >= SMALLEST_RING && r <= 3 * Math.max(view.width, view.height),
  );
  const towns = useTowns(view).map((town) => ({
    ...toScreen(view, town),
    key: `${town.lat},${town.lng},${town.name}`,
    text: town.name,
    r: Math.max(Math.sqrt(town.population / PEOPLE_PER_KM2 / Math.PI) * scale, 4),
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
        <Path d={gridOf(view)} stroke={colors.faint} fill="none" />
        {towns.map(({ key, x, y, r }) => (
          <Circle key={key} cx={x} cy={y} r={r} fill={tint(hues.blue, 0.06)} />
        ))}
        {rings.map(({ km, r }) => (
          <Circle
            key={km}
            cx={middle.x}
            cy={middle.y}
            r={r}
            fill="none"
            stroke={tint(colors.orchid, 0.45)}
            strokeDasharray="3 5"
          />
        ))}
      </Svg>
      {placeLabels(view, [...ringLabels, ...towns], bunches).map(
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
