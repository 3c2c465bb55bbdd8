import { useState } from 'react';
import { api } from '../../services/api';
import { refresh, setCached } from '../../services/cache';
import { haptics } from '../../services/haptics';
import { changesOf } from '../../utils/changes';
import { useForm } from '../useForm';
import { MARKET_VIEWS } from './views';

const SENT_WITH = { lat: ['lng'], lng: ['lat'] };

/**
 * A form that adds one of `kind` ("listings") under the path `parent`, or edits `item`. `schemas`
 * are those for a new one and for changes.
 */
export function useSaleForm(kind, parent, schemas, { item, values, toInput, guard, onSaved }) {
  const [initial] = useState(values);
  return useForm({
    guard,
    initial,
    schema: schemas[item ? 1 : 0],
    toInput: item ? (typed) => changesOf(toInput(initial), toInput(typed), SENT_WITH) : toInput,
    async onSubmit(body) {
      const saved = await (item
        ? api.patch(`/${kind}/${item.id}`, body)
        : api.post(`${parent}/${kind}`, body));
      setCached(`/${kind}/${saved.id}`, saved);
      refresh(...MARKET_VIEWS);
      haptics.success();
      onSaved(saved);
    },
  });
}
