import { newPlan, planChanges } from '@activity-group-events/core/schemas/market.js';
import { usePaged } from '../useApi';
import { useEnding } from './useConfirmed';
import { useSaleForm } from './useSaleForm';

export const usePlans = (groupId, params) => usePaged(`/groups/${groupId}/plans`, { params });

export const usePlanForm = (group, options) =>
  useSaleForm('plans', `/groups/${group.id}`, [newPlan, planChanges], options);

export const useEndPlan = ({ id }, onDone) => useEnding('plan', `/plans/${id}`, { onDone });
