import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Radar from 'lucide-react-native/icons/radar';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccount } from '../../components/account/DeleteAccount';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ProfileCard } from '../../components/account/ProfileCard';
import { ProfileEditor } from '../../components/account/ProfileEditor';
import { Button, Card, confirm, Divider, LinkRow, Screen, TopHeader } from '../../components/ui';
import { activityOf } from '../../constants/activities';
import { useMeQuery } from '../../hooks/useSession';
import { signOut } from '../../services/session';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { data: me, refetch } = useMeQuery();
  const [editing, setEditing] = useState(null);
  const interests = me.interests.map((id) => activityOf(id).label).join(', ');

  const editRow = (field, icon, hint) => (
    <LinkRow
      online
      icon={icon}
      label={t(`profile.${field}`)}
      hint={hint}
      onPress={() => setEditing(field)}
    />
  );

  const linkRow = (screen, icon) => (
    <LinkRow
      icon={icon}
      label={t(`profile.links.${screen}`)}
      onPress={() => navigation.navigate(screen)}
    />
  );

  async function askToSignOut() {
    const question = { ...t('signOut', { returnObjects: true }), icon: LogOut };
    if (await confirm(question)) signOut();
  }

  return (
    <Screen tab header={<TopHeader />} onRefresh={refetch}>
      <ProfileCard me={me} onEditName={() => setEditing('displayName')} />
      <Card flush>
        {editRow('interests', Heart, interests || t('profile.notSet'))}
        <Divider />
        {editRow('home', House, me.homeLabel ?? t('profile.notSet'))}
        <Divider />
        {editRow('radiusKm', Radar, t('common:within', { distance: me.radiusKm }))}
      </Card>
      <Card flush>
        {linkRow('NotificationSettings', Bell)}
        <Divider />
        {linkRow('Receipts', ReceiptText)}
        <Divider />
        {linkRow('Blocked', Ban)}
      </Card>
      <Button
        kind="success"
        icon={LogOut}
        label={t('signOut.confirmLabel')}
        onPress={askToSignOut}
      />
      <DeleteAccount />
      <LegalLinks />
      {editing && <ProfileEditor me={me} field={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
