import { listingChanges, newListing } from '@activity-group-events/core/schemas/market.js';
import { api } from '../../services/api';
import { usePaged } from '../useApi';
import { useConfirmed, useEnding } from './useConfirmed';
import { useOnSale } from './useOnSale';
import { useSaleForm } from './useSaleForm';

export const useListing = (id) => useOnSale(`/listings/${id}`);

/** `params` are `{ when?, limit? }`. */
export const useGroupListings = (groupId, params) =>
  usePaged(`/groups/${groupId}/listings`, { params });

export const useRegistrations = (id) => usePaged(`/listings/${id}/registrations`);

export const useListingForm = (group, options) =>
  useSaleForm('listings', `/groups/${group.id}`, [newListing, listingChanges], options);

/** Closes registration, or opens it again. */
export function useToggleRegistration({ id, status }) {
  const isOpen = status === 'open';
  const send = () => api.patch(`/listings/${id}`, { status: isOpen ? 'closed' : 'open' });
  return useConfirmed(isOpen ? 'close' : 'reopen', send, { danger: false });
}

export const useCancelListing = (listing) =>
  useEnding(listing.planId ? 'membershipListing' : 'listing', `/listings/${listing.id}`, {
    refunds: listing,
  });
