import { isMember, isOrganizer } from '@activity-group-events/core/access.js';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, layout, size } from '../../styles/theme';
import {
  Avatar,
  AvatarStack,
  Card,
  Divider,
  HiddenWhenNarrow,
  LinkRow,
  Section,
  Tap,
  Text,
  Writing,
} from '../ui';

/** The description, and as many of the people as the server lets me see. */
export function GroupAbout({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { description, owner, faces } = group;
  if (!description && !owner) return null;

  return (
    <Section title={t('detail.about')}>
      <Writing selectable>{description}</Writing>
      {owner && (
        <Card rim>
          <View style={layout.between}>
            <HiddenWhenNarrow>
              <Avatar ring person={owner} />
            </HiddenWhenNarrow>
            <Text variant="strong" style={layout.fill}>
              {t('detail.runBy', { name: owner.displayName || t('people.unnamed') })}
            </Text>
          </View>
          {faces && (
            <>
              <Divider />
              <Tap
                label={t('detail.seeMembers')}
                onPress={() => navigation.navigate('Members', { groupId: group.id })}
                style={layout.row}
              >
                <HiddenWhenNarrow>
                  <AvatarStack people={faces} />
                </HiddenWhenNarrow>
                <Text variant="label" color="accent" style={layout.fill}>
                  {t('detail.seeMembers')}
                </Text>
                <ChevronRight size={size.icon} color={colors.muted} />
              </Tap>
            </>
          )}
        </Card>
      )}
      {isMember(group.myMembership) && (
        <Card flush>
          <LinkRow
            icon={ClipboardCheck}
            label={t(`season:attendance.${isOrganizer(group.myMembership) ? 'title' : 'mine'}`)}
            onPress={() => navigation.navigate('Attendance', { groupId: group.id })}
          />
        </Card>
      )}
    </Section>
  );
}
