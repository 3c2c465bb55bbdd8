import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/groups/useGroup';
import { useJoin } from '../../hooks/groups/useMembership';
import { useGoToCheckout } from '../../hooks/market/useOnSale';
import { usePlans } from '../../hooks/market/usePlans';
import { useSignedIn } from '../../hooks/useSession';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { requireSignIn } from '../../services/links';
import { Button, Note } from '../ui';

function JoinButton({ group }) {
  const { t } = useTranslation('events');
  const { mutate, isPending } = useJoin(group);
  const join = useSignedInAction('join', mutate);
  return <Button online label={t('join.action')} busy={isPending} onPress={() => join()} />;
}

function PlanButton({ groupId }) {
  const { t } = useTranslation('playing');
  const navigation = useNavigation();
  const checkOut = useGoToCheckout();
  const { items: plans, isSuccess, isLoading } = usePlans(groupId);
  const isSold = !isSuccess || plans.length > 0;
  const open = () =>
    plans.length === 1
      ? checkOut({ itemType: 'membership', itemId: plans[0].id })
      : navigation.navigate('Group', { groupId });
  if (isLoading) return <Button busy label={t('audience.buy')} />;
  return <Button online label={t(isSold ? 'audience.buy' : 'audience.seeGroup')} onPress={open} />;
}

function WayIn({ groupId, code }) {
  const { t } = useTranslation('playing');
  const signedIn = useSignedIn();
  const { data: group } = useGroup(groupId);
  if (code === 'paid_members_only') {
    // A visitor may be a paid member already.
    if (signedIn) return <PlanButton groupId={groupId} />;
    return <Button online label={t('audience.signIn')} onPress={() => requireSignIn()} />;
  }
  if (!group) return <Button busy label={t('events:join.action')} />;
  if (group.myMembership?.status === 'removed') return <Note center>{t('audience.removed')}</Note>;
  return <JoinButton group={group} />;
}

/** Why I cannot answer this date, and the way in. */
export function OutsideAudience({ event, refusal }) {
  return (
    <>
      <Note role="status" center>
        {refusal.message}
      </Note>
      <WayIn groupId={event.groupId} code={refusal.code} />
    </>
  );
}
