import { isOrganizer } from '@activity-group-events/core/access.js';
import {
  experienceChanges,
  newExperience,
  newSlot,
  slotChanges,
} from '@activity-group-events/core/schemas/market.js';
import { usePaged } from '../useApi';
import { useEnding } from './useConfirmed';
import { useOnSale } from './useOnSale';
import { useSaleForm } from './useSaleForm';

export const useExperience = (id) => useOnSale(`/experiences/${id}`);

export const useGroupExperiences = (groupId, params) =>
  usePaged(`/groups/${groupId}/experiences`, { params });

export const useGroupSlots = (groupId, params) => usePaged(`/groups/${groupId}/slots`, { params });

/** Those of one slot, or else of all that have not ended. */
export const useBookings = (id, slotId) =>
  usePaged(`/experiences/${id}/bookings`, { params: { slotId } });

// Organizers lead the list of members.
export const useHosts = (groupId) =>
  usePaged(`/groups/${groupId}/members`, { params: { limit: 50 } }).items.filter(isOrganizer);

export const useExperienceForm = (group, options) =>
  useSaleForm('experiences', `/groups/${group.id}`, [newExperience, experienceChanges], options);

export const useSlotForm = (experience, options) =>
  useSaleForm('slots', `/experiences/${experience.id}`, [newSlot, slotChanges], options);

export function useEndExperience({ id, slots, currency }) {
  const refundCents = slots.reduce((sum, slot) => sum + slot.refundCents, 0);
  return useEnding('experience', `/experiences/${id}`, { refunds: { refundCents, currency } });
}

export const useCancelSlot = ({ id, refundCents, currency }, onDone) =>
  useEnding('slot', `/slots/${id}`, { refunds: { refundCents, currency }, onDone });
