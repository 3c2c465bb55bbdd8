import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, growth, typography } from '../../styles/theme';

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={growth.of(variant)}
      {...props}
      style={[typography[variant], { color: colors[color] }, center && styles.center, style]}
    />
  );
}

/** Muted text that explains what is above it, and takes no room when there is none. */
export const Note = (props) =>
  props.children ? <Text variant="detail" color="muted" {...props} /> : null;

const styles = StyleSheet.create({ center: { textAlign: 'center', maxWidth: '100%' } });
