import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme';
import { Text } from './Text';

export function FormError({ message }) {
  if (!message) return null;
  return (
    <View role="alert" style={layout.row}>
      <CircleAlert size={16} color={colors.danger} />
      <Text variant="small" color="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FormError message={error} />
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
