import { useTranslation } from 'react-i18next';
import { actionsOn, MEMBER_ACTIONS } from '../../hooks/groups/useMemberActions';
import { Card, LinkRow, Sheet } from '../ui';

export function MemberSheet({ member, mine, onAct, onClose }) {
  const { t } = useTranslation('groups');
  return (
    <Sheet open title={member.displayName || t('people.unnamed')} onClose={onClose}>
      <Card flush>
        {actionsOn(member, mine).map((action) => (
          <LinkRow
            key={action}
            online
            icon={MEMBER_ACTIONS[action].icon}
            tone={MEMBER_ACTIONS[action].danger ? 'danger' : undefined}
            label={t(`people.${action}.label`)}
            hint={t(`people.${action}.hint`)}
            right={null}
            onPress={() => {
              onClose();
              onAct(action, member);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
