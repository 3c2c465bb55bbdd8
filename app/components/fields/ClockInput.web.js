import { useState } from 'react';
import { colors, fonts, radius, space } from '../../styles/theme';

// In ems, so that the two go one beneath the other before larger text is cut off.
const WIDTHS = { date: '8.85em', time: '8.1em' };

const STYLE = {
  boxSizing: 'border-box',
  minWidth: '100%',
  minHeight: 54,
  paddingInline: `${space.sm}px ${space.xxs}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.md,
  background: colors.faint,
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${fonts.medium}`,
};

/** The browser's picker for a `date` ("2027-03-10") or a `time` ("19:00"). */
export function ClockInput({ mode, label, value, onChange }) {
  // While it is half typed the input is empty, or has a year such as 0202.
  const [draft, setDraft] = useState(null);
  function change({ target }) {
    const isWhole = target.value !== '' && target.validity.valid;
    setDraft(isWhole ? null : target.value);
    if (isWhole) onChange(target.value);
  }
  const range = mode === 'date' && { min: '2000-01-01', max: '2199-12-31' };
  return (
    <input
      type={mode}
      aria-label={label}
      value={draft ?? value}
      onChange={change}
      onBlur={() => setDraft(null)}
      style={{ ...STYLE, width: WIDTHS[mode] }}
      {...range}
    />
  );
}
