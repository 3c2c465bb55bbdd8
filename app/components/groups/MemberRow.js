import { isMember, isOrganizer, isOwner } from '@activity-group-events/core/access.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { actionsOn } from '../../hooks/groups/useMemberActions';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { ReportButton } from '../community/ReportButton';
import {
  Avatar,
  Button,
  IconButton,
  HiddenWhenNarrow,
  Tag,
  Text,
  useIsNarrow,
  Writing,
} from '../ui';
import { membershipTag } from './describe';

const ROOM_FOR_AVATAR = 340;

/** The decisions that sit on the row itself, each with its kind of button. */
const QUICK_ACTIONS = {
  pending: { approve: 'main', decline: 'quiet' },
  removed: { letBack: 'quiet' },
};

export function MemberRow({ member, mine, now, onAct, onManage }) {
  const { t } = useTranslation('groups');
  const { userId, status, note } = member;
  const name = member.displayName || t('people.unnamed');
  const isMe = userId === mine?.userId;
  const isNotable =
    isOrganizer(member) || (isOrganizer(mine) && member.expiresAt && isMember(member));
  const cramped = useIsNarrow();
  const when = formatAgo(member.joinedAt, now);

  return (
    <View style={styles.row}>
      <View style={layout.wrap}>
        <HiddenWhenNarrow needs={ROOM_FOR_AVATAR}>
          <Avatar person={member} size={44} ring={isOwner(member)} style={styles.avatar} />
        </HiddenWhenNarrow>
        <View style={[styles.text, cramped ? layout.wholeLine : layout.fill]}>
          <Text variant="strong" numberOfLines={2}>
            {isMe ? t('people.you', { name }) : name}
          </Text>
          <View style={styles.facts}>
            {isNotable ? <Tag {...membershipTag(member)} /> : null}
            {status !== 'removed' && (
              <Text variant="small" color="muted">
                {t(status === 'pending' ? 'people.asked' : 'people.joined', { when })}
              </Text>
            )}
          </View>
        </View>
        {!isMe && (
          <ReportButton
            compact
            targetType="person"
            targetId={userId}
            groupId={member.groupId}
            person={{ id: userId, displayName: name }}
          />
        )}
        {actionsOn(member, mine).length > 0 && (
          <IconButton icon={Ellipsis} label={t('people.manage', { name })} onPress={onManage} />
        )}
      </View>
      {note ? (
        <Writing variant="detail" style={styles.note}>
          {note}
        </Writing>
      ) : null}
      {QUICK_ACTIONS[status] && (
        <View style={layout.wrap}>
          {Object.entries(QUICK_ACTIONS[status]).map(([action, kind]) => {
            const label = t(`people.${action}.label`);
            return (
              <Button
                key={action}
                small
                online
                kind={kind}
                label={label}
                aria-label={t('people.actOn', { action: label, name })}
                onPress={() => onAct(action, member)}
                style={layout.grow}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.listRow, gap: space.sm },
  avatar: { marginRight: space.xxs },
  text: { gap: space.xxs },
  facts: { ...layout.wrap, rowGap: space.xxs },
  note: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.card },
});
