import { isMember, isOrganizer, isOwner } from '@activity-group-events/core/access.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { ReportButton } from '../community/ReportButton';
import { Avatar, Button, IconButton, Tag, Text } from '../ui';
import { standingTag } from './describe';

/** The decisions that sit on the row itself, each with its kind of button. */
const QUICK_ACTIONS = {
  pending: { approve: 'main', decline: 'quiet' },
  removed: { letBack: 'quiet' },
};

/** The other actions that `mine`, my own membership, allows on this person. */
export function actionsOn(member, mine) {
  if (!isOrganizer(mine) || isOwner(member) || member.status === 'removed') return [];
  if (isOwner(mine) && isMember(member)) {
    return [isOrganizer(member) ? 'demote' : 'promote', 'transfer', 'remove'];
  }
  return isOrganizer(member) ? [] : ['remove'];
}

export function MemberRow({ member, mine, now, onAct, onManage }) {
  const { t } = useTranslation('groups');
  const { userId, status, note } = member;
  const name = member.displayName || t('people.unnamed');
  const isMe = userId === mine?.userId;
  const isNotable =
    isOrganizer(member) || (isOrganizer(mine) && member.expiresAt && isMember(member));
  const when = formatAgo(member.joinedAt, now);

  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <Avatar person={member} size={44} ring={isOwner(member)} style={styles.avatar} />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {isMe ? t('people.you', { name }) : name}
          </Text>
          <View style={styles.facts}>
            {isNotable ? <Tag {...standingTag(member)} /> : null}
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
        <Text variant="detail" style={styles.note}>
          {note}
        </Text>
      ) : null}
      {QUICK_ACTIONS[status] && (
        <View style={layout.row}>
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
                style={layout.fill}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  avatar: { marginRight: space.xxs },
  text: { flex: 1, gap: space.xxs },
  facts: { ...layout.wrap, rowGap: space.xxs },
  note: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.card },
});
