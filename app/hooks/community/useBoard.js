import { api } from '../../services/api';
import { refresh } from '../../services/cache';
import { groupPath } from '../groups/useGroup';
import { useLiveView } from '../groups/useLiveView';
import { useAction, useApi, usePaged } from '../useApi';
import { useInFront } from '../useInFront';
import { useMarkRead } from './useUnread';

const COMMENT_PARAMS = { limit: 100 };

const postPath = (postId) => `/posts/${postId}`;

/** A group's posts, which count as read while they are on screen. */
export function useBoard(groupId) {
  const path = `${groupPath(groupId)}/posts`;
  const posts = usePaged(path);
  const version = posts.isFetchedAfterMount && posts.isSuccess && posts.dataUpdatedAt;
  useLiveView('board', groupId, [path]);
  useMarkRead(groupId, { board: true }, { version, isReading: useInFront() });

  async function addPost(post) {
    const added = await api.post(path, post);
    refresh(path);
    return added;
  }
  return { posts, addPost };
}

export function usePost(groupId, postId) {
  const path = postPath(postId);
  const commentsPath = `${path}/comments`;
  const comments = usePaged(commentsPath, { params: COMMENT_PARAMS });
  useLiveView('board', groupId, [path, commentsPath]);

  /** The newest comment is on the last page. */
  async function loadToTheEnd() {
    let thread = await comments.refetch();
    while (thread.hasNextPage && !thread.isError) thread = await thread.fetchNextPage();
  }

  async function addComment(comment) {
    const added = await api.post(commentsPath, comment);
    refresh(`${groupPath(groupId)}/posts`);
    loadToTheEnd();
    return added;
  }
  return { post: useApi(path), comments, addComment, reload: () => refresh(path) };
}

export const usePin = (onSuccess) =>
  useAction(({ postId, pinned }) => api.patch(postPath(postId), { pinned }), {
    refreshes: ['/groups', '/posts'],
    onSuccess,
  });
