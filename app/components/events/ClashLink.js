import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goTo } from '../../services/navigation';
import { InfoLine, Tap } from '../ui';

/** The other date that I am going to at the same time, unless I have said no to this one. */
export const clashOf = ({ clashesWith, myAnswer, status, endsAt }, now) =>
  status === 'scheduled' && myAnswer !== 'no' && now < Date.parse(endsAt) ? clashesWith : null;

export function ClashLink({ clash: { title, link } }) {
  const { t } = useTranslation('playing');
  return (
    <Tap role="link" onPress={() => goTo(link)} style={styles.link}>
      <InfoLine icon={TriangleAlert} color="warning" text={t('clash', { title })} lines={2} />
    </Tap>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center', maxWidth: '100%' } });
