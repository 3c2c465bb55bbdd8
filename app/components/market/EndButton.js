import { useConfirmed } from '../../hooks/market/useConfirmed';
import { api } from '../../services/api';
import { Button } from '../ui';

/** Cancels or ends a listing, experience, slot, plan or discount, after saying what follows. */
export function EndButton({ name, item, onDone }) {
  const end = useConfirmed(name, () => api.delete(`/${name}s/${item.id}`), { onDone });
  return <Button small kind="danger" {...end} />;
}
