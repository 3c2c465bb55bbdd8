import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { IconDisc, Tap, Text, useIsNarrow } from '../ui';

const ACTIONS = [
  { screen: 'CreateEvent', icon: CalendarPlus, tone: 'accent' },
  { screen: 'CreateListing', icon: Trophy, tone: 'warning' },
  { screen: 'CreateExperience', icon: GraduationCap, tone: 'success' },
  { screen: 'Discounts', icon: BadgePercent, tone: 'danger', params: { add: 'new' } },
];

export function CreateActions({ groupId }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const cramped = useIsNarrow();
  return (
    <View style={styles.grid}>
      {ACTIONS.map(({ screen, params, ...disc }) => (
        <Tap
          key={screen}
          online
          onPress={() => navigation.navigate(screen, { groupId, ...params })}
          style={[styles.action, cramped && styles.inLine]}
        >
          <IconDisc {...disc} />
          <Text variant="label" style={layout.shrink}>
            {t(`dashboard.create.${screen}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  inLine: { ...layout.row, flexBasis: '100%' },
  action: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.faint,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
});
