import { queryClient } from '../../services/cache';

export const historyPath = (groupId) => `/groups/${groupId}/messages`;

const historyOf = (groupId) => ({ queryKey: [historyPath(groupId)] });

async function changePages(groupId, change) {
  const history = historyOf(groupId);
  const apply = () =>
    queryClient.setQueriesData(history, (data) => data && { ...data, pages: change(data.pages) });
  apply();
  if (!queryClient.isFetching(history)) return;
  // An answer that is on its way may be older than this change, and would undo it.
  await queryClient.refetchQueries(history, { cancelRefetch: false });
  apply();
}

export const addToHistory = (message) =>
  changePages(message.groupId, ([newest, ...older]) => {
    const belongsFurtherBack = newest.next && message.seq < newest.items.at(-1)?.seq;
    if (belongsFurtherBack) return [newest, ...older];
    const items = [message, ...newest.items.filter(({ id }) => id !== message.id)];
    return [{ ...newest, items: items.sort((a, b) => b.seq - a.seq) }, ...older];
  });

export const dropFromHistory = ({ groupId, id }) =>
  changePages(groupId, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.filter((message) => message.id !== id) })),
  );

/** For a new connection. A fetch that began before it could miss what was said in between. */
export async function catchUp(groupId) {
  await queryClient.cancelQueries(historyOf(groupId));
  await queryClient.invalidateQueries(historyOf(groupId));
}
