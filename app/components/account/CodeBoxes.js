import { StyleSheet, TextInput, View } from 'react-native';
import { colors, growth, layout, radius, space } from '../../styles/theme';
import { Field, Text } from '../ui';

export const CODE_LENGTH = 6;

/** Six boxes drawn under one unseen field, so that pasting and the system's autofill work. */
export function CodeBoxes({ label, value, onChange, error }) {
  function type(text) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    // Typing or pasting after a full, refused code starts a new one.
    const fresh =
      value.length === CODE_LENGTH && digits.length > CODE_LENGTH
        ? digits.replace(value, '')
        : digits;
    onChange(fresh.slice(0, CODE_LENGTH));
  }

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index <= value.length && styles.reached, error && styles.faulty]}
            >
              <Text variant="title" maxFontSizeMultiplier={growth.inBars}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={type}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { ...layout.between, gap: space.xs },
  box: {
    ...layout.center,
    flexShrink: 1,
    width: 48,
    height: 60,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.faint,
  },
  reached: { borderColor: colors.orchid, backgroundColor: colors.selected },
  faulty: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fainter than this.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.clear, fontSize: 16 },
});
