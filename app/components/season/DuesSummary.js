import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInstructionsForm } from '../../hooks/season/useDues';
import { layout } from '../../styles/theme';
import { money } from '../../utils/money';
import { FormSheet } from '../fields/FormSheet';
import { Button, Card, Divider, IconButton, Note, Text, TextField, toast } from '../ui';

function InstructionsSheet({ groupId, instructions, onClose }) {
  const { t } = useTranslation('season', { keyPrefix: 'instructions' });
  const form = useInstructionsForm(groupId, instructions, () => {
    onClose();
    toast(t('saved'));
  });
  return (
    <FormSheet title={t('title')} form={form} onClose={onClose}>
      <TextField
        multiline
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t(instructions ? 'stopHint' : 'hint')}
        {...form.field('paymentInstructions')}
      />
    </FormSheet>
  );
}

function Instructions({ instructions, onEdit }) {
  const { t } = useTranslation('season', { keyPrefix: 'instructions' });
  if (!instructions) {
    return (
      <>
        <Text variant="subheading">{t('off')}</Text>
        <Note>{t('offBody')}</Note>
        <Button online label={t('start')} onPress={onEdit} />
      </>
    );
  }
  return (
    <View style={layout.between}>
      <View style={layout.fill}>
        <Text variant="label">{t('title')}</Text>
        <Note numberOfLines={2}>{instructions}</Note>
      </View>
      <IconButton online icon={Pencil} label={t('edit')} onPress={onEdit} />
    </View>
  );
}

/** What the group is owed, and how to pay it, which is also what turns dues on. */
export function DuesSummary({ groupId, summary: { owesCents, currency, paymentInstructions } }) {
  const { t } = useTranslation('season');
  const [isEditing, setEditing] = useState(false);
  return (
    <Card rim>
      {(paymentInstructions !== null || owesCents > 0) && (
        <>
          <View>
            <Note>{t('dues.total')}</Note>
            <Text variant="title" aria-level={2} color={owesCents > 0 ? 'warning' : 'success'}>
              {money(owesCents, currency)}
            </Text>
          </View>
          <Divider />
        </>
      )}
      <Instructions instructions={paymentInstructions} onEdit={() => setEditing(true)} />
      {isEditing && (
        <InstructionsSheet
          groupId={groupId}
          instructions={paymentInstructions}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
