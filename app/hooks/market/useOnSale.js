import { useIsFocused, useNavigation } from '@react-navigation/native';
import { refresh } from '../../services/cache';
import { requireSignIn } from '../../services/links';
import { useApi } from '../useApi';

const RECOUNT_MS = 20_000;

/** A listing or experience. No socket tells of its spots, so they are recounted while it shows. */
export function useOnSale(path) {
  const query = useApi(path, { refetchInterval: useIsFocused() && RECOUNT_MS });
  return { ...query, refresh: () => refresh(path, '/payments', '/me/payments') };
}

/** Opens Checkout for `{ itemType, itemId }`, at the card page if given an open `paymentId`. */
export function useGoToCheckout() {
  const navigation = useNavigation();
  return (params) => requireSignIn(() => navigation.navigate('Checkout', params));
}
