import { discountChanges, newDiscount } from '@activity-group-events/core/schemas/market.js';
import { usePaged } from '../useApi';
import { useEnding } from './useConfirmed';
import { useSaleForm } from './useSaleForm';

export const useDiscounts = (groupId) => usePaged(`/groups/${groupId}/discounts`);

export const useDiscountForm = (group, options) =>
  useSaleForm('discounts', `/groups/${group.id}`, [newDiscount, discountChanges], options);

export const useEndDiscount = ({ id }, onDone) =>
  useEnding('discount', `/discounts/${id}`, { onDone });
