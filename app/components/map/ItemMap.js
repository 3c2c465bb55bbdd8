import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../../styles/theme';
import { withGestures } from '../gestures';
import { DrawnMap } from './DrawnMap';
import { SystemMap } from './SystemMap';

const MapOfThisDevice = SystemMap ?? withGestures(DrawnMap);
const NONE = [];

/**
 * `pins` are `{id, lat, lng, label, activityType, isRough}`. `onPressPin(ids)` gets every pin in the pressed
 * place, and with `onMovePin({lat, lng})` a tap or a drag moves the one pin. With `fill`, the map
 * takes all the room that it is given.
 */
export function ItemMap({ fill, selectedIds = NONE, ...props }) {
  const { t } = useTranslation('discovery');
  const [frame, setFrame] = useState(null);

  // A screen that is hidden beneath another measures as nothing.
  const measure = ({ nativeEvent: { layout: measured } }) =>
    measured.width > 0 && setFrame({ width: measured.width, height: measured.height });

  return (
    <View
      role="group"
      aria-label={t('map.name')}
      onLayout={measure}
      style={[styles.map, fill ? layout.fill : styles.card]}
    >
      {frame && <MapOfThisDevice frame={frame} selectedIds={selectedIds} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    backgroundColor: colors.surround,
    // A right-to-left phone would swap left and right, and so west and east. Browsers do not.
    ...Platform.select({ native: { direction: 'ltr' } }),
  },
  card: { height: 200, borderRadius: radius.md },
});
