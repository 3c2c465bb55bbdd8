import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, layout, size } from '../../styles/theme';
import { Card, Text, Writing } from '../ui';

/** The organizers' payment instructions, or nothing without any. */
export function HowToPay({ instructions }) {
  const { t } = useTranslation('season');
  if (!instructions) return null;
  return (
    <Card>
      <View style={layout.row}>
        <Banknote size={size.icon} color={colors.accent} />
        <Text variant="strong">{t('howToPay')}</Text>
      </View>
      <Writing selectable>{instructions}</Writing>
    </Card>
  );
}
