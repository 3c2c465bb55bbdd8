import { colors, size } from '../../styles/theme';

function look(share) {
  const track = `linear-gradient(90deg, ${colors.orchid} ${share * 100}%, ${colors.border} 0)`;
  const background = `${track} center / 100% 4px no-repeat`;
  return { appearance: 'none', height: size.target, margin: 0, background, cursor: 'pointer' };
}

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
      style={look((value - min) / (max - min))}
    />
  );
}
