import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, glow, gradients, layout, radius, space } from '../../styles/theme';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { Gradient } from './Gradient';
import { IconDisc } from './Tag';
import { Note, Text } from './Text';

const DISC = 64;

export function Dialog({ title, body, confirmLabel, cancelLabel, danger, icon, answer }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const decline = () => answer(false);
  return (
    <DialogLayer label={title} onClose={decline}>
      <View style={[styles.scrim, { paddingVertical: Math.max(top, bottom) + space.lg }]}>
        <ScrollView style={styles.dialog}>
          <Gradient diagonal colors={gradients.action} style={styles.band} />
          <View style={styles.disc}>
            <IconDisc
              icon={icon ?? (danger ? TriangleAlert : CircleQuestionMark)}
              tone={danger ? 'danger' : 'accent'}
              size={DISC}
            />
          </View>
          <View style={styles.content}>
            <Text variant="heading" center>
              {title}
            </Text>
            <Note center>{body}</Note>
            <Button
              kind={danger ? 'danger' : 'main'}
              label={confirmLabel ?? t('ok')}
              onPress={() => answer(true)}
              style={styles.first}
            />
            <Button kind="quiet" label={cancelLabel ?? t('cancel')} onPress={decline} />
          </View>
        </ScrollView>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { ...layout.center, flex: 1, paddingHorizontal: space.lg, backgroundColor: colors.scrim },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    boxShadow: glow.raised,
  },
  band: { height: DISC },
  disc: {
    alignSelf: 'center',
    marginTop: -DISC / 2 - space.xxs,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  content: { gap: space.sm, padding: space.xl, paddingTop: space.sm },
  first: { marginTop: space.xs },
});
