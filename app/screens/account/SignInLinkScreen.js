import { readableEmail } from '@activity-group-events/core/schemas/accounts.js';
import { LINK_HOURS } from '@activity-group-events/core/signIn.js';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/account/LegalLinks';
import { Button, Empty, FormError, Header, Question, Screen } from '../../components/ui';
import { useLinkSignIn } from '../../hooks/account/useSignIn';
import { useMe } from '../../hooks/useSession';
import { continueEntry } from '../../services/links';

/** Where a sign-in mail's link leads. It acts on a press only, since mail scanners open links. */
export function SignInLinkScreen({ route, navigation }) {
  const { t } = useTranslation('account');
  const me = useMe();
  const { link, signIn } = useLinkSignIn(route.params);

  if (!link || signIn.error?.code === 'link_expired') {
    const action = me
      ? { label: t('link.goOn'), onPress: continueEntry }
      : { label: t('link.askAgain'), onPress: () => navigation.replace('SignIn') };
    return (
      <Screen header={<Header close />}>
        <Empty
          icon={Link2Off}
          title={t('link.ended')}
          body={t('link.endedBody', { hours: LINK_HOURS })}
          action={action}
        />
      </Screen>
    );
  }

  const isSwitching = me && me.email !== link.email;
  return (
    <Screen header={<Header close />}>
      <Question
        title={t('link.title')}
        hint={t(isSwitching ? 'link.switching' : 'link.body', {
          email: readableEmail(link.email),
          name: me?.displayName,
        })}
      />
      <FormError message={signIn.error?.message} />
      <Button online label={t('link.submit')} busy={signIn.isPending} onPress={signIn.mutate} />
      <LegalLinks agreeing />
    </Screen>
  );
}
