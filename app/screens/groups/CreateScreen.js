import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Header, Loaded, MoreButton, Note, OptionCard, Screen } from '../../components/ui';
import { useOrganizedGroups } from '../../hooks/groups/useGroup';

export function CreateScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const groups = useOrganizedGroups();

  return (
    <Screen header={<Header close title={t('create.title')} />}>
      <OptionCard
        online
        icon={Users}
        title={t('create.group')}
        body={t('create.groupBody')}
        onPress={() => navigation.replace('CreateGroup')}
      />
      <Loaded query={groups}>
        {() =>
          groups.items.length === 0 ? (
            <Note>{t('create.noGroups')}</Note>
          ) : (
            groups.items.map(({ id, name }) => (
              <OptionCard
                key={id}
                online
                icon={CalendarPlus}
                title={t('create.event')}
                body={t('create.eventIn', { name })}
                onPress={() => navigation.replace('CreateEvent', { groupId: id })}
              />
            ))
          )
        }
      </Loaded>
      <MoreButton query={groups} />
    </Screen>
  );
}
