import { newReport, REPORT_REASONS } from '@activity-group-events/core/schemas/community.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendReport } from '../../hooks/community/useReports';
import { useForm } from '../../hooks/useForm';
import { Button, ChipGroup, FormError, Note, Sheet, TextField, toast } from '../ui';
import { TargetActions } from './TargetActions';

function ReportFields({ form, targetType }) {
  const { t } = useTranslation('community');
  const options = REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }));
  return (
    <>
      <Note>{t('report.reader', { context: targetType })}</Note>
      <ChipGroup label={t('report.reason')} options={options} {...form.field('reason')} />
      <TextField multiline label={t('report.note')} {...form.field('note')} />
      <FormError message={form.error} />
    </>
  );
}

/** What can be done about a target, and its report form. A half-written report outlasts closing. */
function TargetSheet({ target, open, onClose, ...actionProps }) {
  const { t } = useTranslation('community');
  const { targetType, targetId, groupId, person } = target;
  const [choseReport, setChoseReport] = useState(false);
  const reporting = choseReport || !person;

  function close() {
    setChoseReport(false);
    onClose();
  }

  const form = useForm({
    schema: newReport,
    initial: { reason: null, note: '' },
    toInput: (values) => ({ ...values, targetType, targetId, groupId }),
    async onSubmit(report) {
      await sendReport(report);
      form.reset();
      close();
      toast(t('report.done'));
    },
  });

  return (
    <Sheet
      open={open}
      onClose={close}
      title={reporting ? t(`report.title.${targetType}`) : person.displayName}
      footer={
        reporting && (
          <Button online label={t('report.send')} busy={form.busy} onPress={form.submit} />
        )
      }
    >
      {reporting ? (
        <ReportFields form={form} targetType={targetType} />
      ) : (
        <TargetActions
          target={target}
          onReport={() => setChoseReport(true)}
          onDone={close}
          {...actionProps}
        />
      )}
    </Sheet>
  );
}

/** One sheet for a whole list: draw `sheet`, and call `openFor(target)`. */
export function useTargetSheet(props) {
  const [target, setTarget] = useState(null);
  const [open, setOpen] = useState(false);
  return {
    openFor(chosen) {
      setTarget(chosen);
      setOpen(true);
    },
    sheet: target && (
      <TargetSheet
        key={target.targetId}
        target={target}
        open={open}
        onClose={() => setOpen(false)}
        {...props}
      />
    ),
  };
}
