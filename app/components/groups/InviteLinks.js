import Link from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInvites } from '../../hooks/groups/useInvites';
import { useNow } from '../../hooks/useNow';
import { shareLink } from '../../services/share';
import { layout } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import {
  Button,
  Card,
  confirm,
  IconButton,
  Loaded,
  MoreButton,
  Note,
  Section,
  Text,
  useIsNarrow,
} from '../ui';

function InviteCard({ invite, onShare, onRevoke }) {
  const { t } = useTranslation('groups');
  const now = useNow();
  const cramped = useIsNarrow();
  return (
    <Card>
      <Text selectable variant="small" color="accent" numberOfLines={1} ellipsizeMode="middle">
        {invite.url}
      </Text>
      <View style={layout.wrap}>
        <View style={cramped ? layout.wholeLine : layout.fill}>
          <Text variant="label">{t('invite.joinedCount', { count: invite.joinedCount })}</Text>
          <Text variant="small" color="muted">
            {t('invite.madeBy', {
              name: invite.authorName || t('people.unnamed'),
              when: formatAgo(invite.createdAt, now),
            })}
          </Text>
        </View>
        <IconButton icon={Share2} label={t('invite.share')} onPress={onShare} />
        <IconButton
          online
          icon={Link2Off}
          tone="danger"
          label={t('invite.revoke.label')}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
}

export function InviteLinks({ group }) {
  const { t } = useTranslation('groups');
  const { invites, make, revoke } = useInvites(group.id);

  const share = ({ url }) =>
    shareLink({ title: t('invite.shareTitle', { name: group.name }), url });

  async function askToRevoke({ code }) {
    const question = t('invite.revoke', { returnObjects: true });
    if (await confirm({ ...question, icon: Link2Off, danger: true })) revoke.mutate(code);
  }

  return (
    <Section title={t('invite.links')}>
      <Note>{t('invite.linksHint')}</Note>
      <Loaded query={invites}>
        {() =>
          invites.items.map((invite) => (
            <InviteCard
              key={invite.code}
              invite={invite}
              onShare={() => share(invite)}
              onRevoke={() => askToRevoke(invite)}
            />
          ))
        }
      </Loaded>
      <MoreButton query={invites} label={t('invite.older')} />
      <Button
        online
        kind={invites.items.length === 0 ? 'main' : 'quiet'}
        icon={Link}
        label={t('invite.make')}
        busy={make.isPending}
        onPress={make.mutate}
      />
    </Section>
  );
}
