import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyDues } from '../../hooks/season/useDues';
import { colors, layout, size, tint } from '../../styles/theme';
import { money } from '../../utils/money';
import { Note, Tap, Text } from '../ui';

/** A line for each group that I owe, with how to pay it. */
export function YouOwe() {
  const { t } = useTranslation('season');
  const navigation = useNavigation();
  return useMyDues().items.map(({ groupId, groupName, owesCents, currency, ...balance }) => (
    <Tap key={groupId} style={styles.line} onPress={() => navigation.navigate('Owed', { groupId })}>
      <View style={layout.fill}>
        <Text variant="rowTitle" color="warning">
          {t('owed.youOwe', { amount: money(owesCents, currency) })}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {groupName} · {t('dates', { count: balance.dates.length })}
        </Text>
        <Note variant="small" numberOfLines={2}>
          {balance.paymentInstructions}
        </Note>
      </View>
      <ChevronRight size={size.icon} color={colors.muted} />
    </Tap>
  ));
}

const styles = StyleSheet.create({
  line: { ...layout.listRow, ...layout.between, backgroundColor: tint(colors.warning, 0.08) },
});
