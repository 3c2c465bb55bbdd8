import { Button } from '../ui';

/** Cancels or ends `item` through its resource's hook `useEnd`, which first says what follows. */
export function EndButton({ useEnd, item, onDone }) {
  return <Button small kind="danger" {...useEnd(item, onDone)} />;
}
