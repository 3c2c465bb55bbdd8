import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, TextInput, View } from 'react-native';
import { useGrowingField } from '../../hooks/useGrowingField';
import { colors, growth, layout, radius, size, space, typography } from '../../styles/theme';
import { FormError, IconButton } from '../ui';

/** A growing field for a form's `body`, with a send button. Its children go left of the field. */
export function Composer({ form, label, sendLabel, online, onKeyPress, children }) {
  const { value, onChange, error } = form.field('body');
  const growing = useGrowingField(value);

  return (
    <>
      <FormError message={error ?? form.error} />
      <View style={styles.bar}>
        {children}
        <TextInput
          multiline
          {...growing}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          value={value}
          // The field is emptied when the server answers, with anything typed meanwhile.
          readOnly={online && form.busy}
          onChangeText={onChange}
          onKeyPress={onKeyPress}
          placeholderTextColor={colors.muted}
          selectionColor={colors.orchid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={growth.of('body')}
          style={[typography.body, styles.input, error && styles.faulty]}
        />
        <IconButton
          icon={SendHorizontal}
          label={sendLabel}
          online={online}
          disabled={!form.dirty || form.busy}
          onPress={form.submit}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 3 * size.target,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    outlineColor: colors.orchid,
    backgroundColor: colors.faint,
    color: colors.text,
  },
  faulty: { borderColor: colors.danger },
  send: { backgroundColor: colors.primary },
});
