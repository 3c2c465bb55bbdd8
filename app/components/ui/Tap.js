import { Pressable, StyleSheet } from 'react-native';
import { useUnusable } from '../../hooks/useOnline';
import { size } from '../../styles/theme';

/** Anything that can be pressed: thumb-sized, named, and dimmed while it is down or unusable. */
export function Tap({ label, role = 'button', disabled, online, style, ...props }) {
  const unusable = useUnusable({ disabled, online });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={unusable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        unusable && !props['aria-busy'] && styles.unusable,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  unusable: { opacity: 0.45 },
});
