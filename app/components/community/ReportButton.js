import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { requireSignIn } from '../../services/links';
import { Button, IconButton } from '../ui';
import { useTargetSheet } from './TargetSheet';

/** Reports a group, or with `person` reports or blocks them. `compact` shows the flag alone. */
export function ReportButton({ compact, ...target }) {
  const { t } = useTranslation('community');
  const { sheet, openFor } = useTargetSheet();
  const button = {
    icon: Flag,
    label: target.person
      ? t('report.orBlock', { name: target.person.displayName })
      : t(`report.title.${target.targetType}`),
    onPress: () => requireSignIn(() => openFor(target)),
  };

  return (
    <>
      {compact ? (
        <IconButton tone="muted" {...button} />
      ) : (
        <Button small kind="quiet" {...button} />
      )}
      {sheet}
    </>
  );
}
