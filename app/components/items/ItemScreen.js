import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useMembersOnlyRedirect } from '../../hooks/useMembersOnlyRedirect';
import { shareItem } from '../../services/share';
import { OpenInApp } from './OpenInApp';
import { hasData, Header, IconButton, Loaded, Screen, SignInButton, Section, Writing } from '../ui';

/** Draws `children(item)`, a whole screen, once the query has its item. */
export function ItemGate({ query, title, children }) {
  useMembersOnlyRedirect(query);
  if (hasData(query)) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <Loaded query={query} />
    </Screen>
  );
}

/** `edit` is `{ label, onPress }`, for someone who may. */
export function ItemHeader({ kind, item, edit }) {
  const { t } = useTranslation();
  return (
    <Header>
      <OpenInApp />
      <SignInButton />
      {edit ? <IconButton online icon={Pencil} {...edit} /> : null}
      <IconButton icon={Share2} label={t('share')} onPress={() => shareItem(kind, item)} />
    </Header>
  );
}

export function ItemAbout({ item: { description } }) {
  const { t } = useTranslation('events');
  if (!description) return null;
  return (
    <Section title={t('about')}>
      <Writing selectable>{description}</Writing>
    </Section>
  );
}
