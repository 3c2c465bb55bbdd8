import { Pressable, StyleSheet } from 'react-native';
import { useUnusable } from '../../hooks/useOnline';
import { size } from '../../styles/theme';

const CHOICES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed: thumb-sized, named, and dimmed while it is down or unusable. */
export function Tap({ label, role = 'button', disabled, online, style, ...props }) {
  const unusable = useUnusable({ disabled, online });

  // On the web, Space presses only buttons unless it is told to press tabs, switches and the like.
  function pressOnSpace(event) {
    if (event.key !== ' ' || unusable) return;
    event.preventDefault();
    if (!event.repeat) props.onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={unusable}
      onKeyDown={CHOICES.includes(role) ? pressOnSpace : undefined}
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
