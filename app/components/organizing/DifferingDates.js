import { useTranslation } from 'react-i18next';
import { useDiffering } from '../../hooks/events/useEventWrites';
import { useDebounced } from '../../hooks/useDebounced';
import { serverNow } from '../../stores/clock';
import { listNames, titleWithDay } from '../events/describe';
import { Note } from '../ui';

// It stands in the pinned footer, where there is little room.
const NAMED = 2;

/** Says which later dates "This and later" would leave with fields of their own. */
export function DifferingDates({ event, changes }) {
  const { t } = useTranslation('organizing');
  const settled = JSON.parse(useDebounced(JSON.stringify(changes)));
  const differing = useDiffering(event, settled);
  const nameOf = (field) => t([`form.own.${field}`, 'form.own.other']);
  const sentences = differing.slice(0, NAMED).map((date) =>
    t('form.differs', {
      date: titleWithDay(date, serverNow()),
      fields: listNames([...new Set(date.fields.map(nameOf))]),
    }),
  );
  if (differing.length > NAMED) {
    sentences.push(t('form.moreDiffer', { count: differing.length - NAMED }));
  }
  return (
    <Note variant="small" color="warning" role="status" numberOfLines={5}>
      {sentences.join(' ')}
    </Note>
  );
}
