import { colors, size } from '../../styles/theme';

const look = { height: size.target, margin: 0, accentColor: colors.orchid, colorScheme: 'dark' };

/** The browser's own slider, which unlike the library's can be worked by keyboard. */
export function Slider({ label, min, max, value, onChange }) {
  return (
    <input
      type="range"
      aria-label={label}
      min={min}
      max={max}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={look}
    />
  );
}
