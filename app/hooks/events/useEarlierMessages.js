import { useApi } from '../useApi';

/** The organizers' messages for me, apart from the newest, which the event itself carries. */
export function useEarlierMessages({ id, newestMessage }) {
  const { data } = useApi(`/events/${id}/messages`);
  return data?.items.filter((message) => message.id !== newestMessage.id) ?? [];
}
