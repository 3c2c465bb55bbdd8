import NativeSlider from '@react-native-community/slider';
import { colors, size } from '../../styles/theme';

/** `onDrag` follows the thumb; `onChange` gets the whole number where it is let go. */
export function Slider({ label, min, max, value, onDrag, onChange }) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={value}
      onValueChange={onDrag}
      onSlidingComplete={onChange}
      minimumTrackTintColor={colors.orchid}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.orchid}
      style={{ height: size.target }}
    />
  );
}
