import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, typography } from '../../styles/theme';

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[typography[variant], { color: colors[color] }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center', maxWidth: '100%' } });
