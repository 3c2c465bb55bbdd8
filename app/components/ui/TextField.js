import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, growth, layout, radius, size, space } from '../../styles/theme';
import { Field } from './Field';
import { Tap } from './Tap';

export function TextField({
  label,
  hideLabel,
  value,
  onChange,
  error,
  hint,
  icon: Icon,
  right,
  small,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);

  return (
    <Field label={!hideLabel && label} error={error} hint={hint} style={style}>
      <View style={[styles.box, focused && styles.focused, error && styles.faulty]}>
        {Icon && <Icon size={size.icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.muted}
          selectionColor={colors.orchid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={growth.of('body')}
          style={[styles.input, small && styles.small, props.multiline && styles.multiline]}
          {...props}
        />
        {right}
      </View>
    </Field>
  );
}

export function SearchField(props) {
  const { t } = useTranslation();
  const clear = (
    <Tap label={t('clear')} onPress={() => props.onChange('')} style={layout.center}>
      <X size={size.icon} color={colors.muted} />
    </Tap>
  );
  return (
    <TextField
      small
      hideLabel
      icon={Search}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      right={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.row,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.faint,
  },
  focused: { borderColor: colors.orchid, backgroundColor: colors.selected },
  faulty: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingRight: space.sm,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The box round it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  small: { minHeight: size.target },
  multiline: { minHeight: 120, paddingVertical: space.sm, textAlignVertical: 'top' },
});
