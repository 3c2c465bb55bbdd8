import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { nameOfPins, PIN_SIZE, PinFace } from './PinFace';
import { bunchPins, fitView, pointsPerDegree, toPosition, zoomOf } from './projection';

const SPAN_KM = 0.6;
const MIDDLE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const fromCoordinate = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const toRegion = (view) => ({
  ...toCoordinate(view),
  latitudeDelta: 2 * (toPosition(view, { x: 0, y: 0 }).lat - view.lat),
  longitudeDelta: view.width / pointsPerDegree(view),
});

function PlatformMap({ frame, center, pins, selectedIds, onPressPin, onMovePin }) {
  const map = useRef(null);
  const [first] = useState(() => fitView(frame, center, pins, SPAN_KM));
  const [zoom, setZoom] = useState(first.zoom);
  const inPage = !onPressPin && !onMovePin;
  const bunches = bunchPins({ ...first, zoom }, pins, PIN_SIZE);
  const movePin = ({ nativeEvent }) => onMovePin?.(fromCoordinate(nativeEvent.coordinate));

  const { lat, lng } = center;
  const shown = useRef({ lat, lng });
  useEffect(() => {
    if (shown.current.lat === lat && shown.current.lng === lng) return;
    shown.current = { lat, lng };
    map.current.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [lat, lng]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(first)}
      userInterfaceStyle="dark"
      scrollEnabled={!inPage}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={movePin}
      onRegionChangeComplete={({ longitudeDelta }) => setZoom(zoomOf(frame.width, longitudeDelta))}
    >
      {/* Adding or removing a marker during a zoom can crash iOS (react-native-maps 5871). So each
          pin keeps its own, which hides beneath the first of its bunch. */}
      {pins.map((pin) => {
        const bunch = bunches.find((one) => one.pins.includes(pin)).pins;
        const ids = bunch.map(({ id }) => id);
        const isShown = pin === bunch[0];
        return (
          <Marker
            key={pin.id}
            coordinate={toCoordinate(bunch[0])}
            anchor={MIDDLE}
            opacity={isShown ? 1 : 0}
            accessibilityElementsHidden={!isShown}
            accessibilityLabel={nameOfPins(bunch)}
            draggable={Boolean(onMovePin)}
            onDragEnd={movePin}
            onPress={() => onPressPin?.(ids)}
          >
            <PinFace pins={bunch} selected={ids.some((id) => selectedIds.includes(id))} />
          </Marker>
        );
      })}
    </MapView>
  );
}

/** Apple's or Google's map, or null: without a key, Google's crashes the app. */
export const SystemMap =
  Platform.OS === 'ios' || process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ? PlatformMap : null;
