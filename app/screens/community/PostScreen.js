import { newComment } from '@activity-group-events/core/schemas/community.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardComposer } from '../../components/community/BoardComposer';
import { BoardRow } from '../../components/community/BoardRow';
import { useTargetSheet } from '../../components/community/TargetSheet';
import { Empty, Header, Loaded, PagedList, Screen } from '../../components/ui';
import { usePost } from '../../hooks/community/useBoard';
import { useGroupRole } from '../../hooks/community/useGroupRole';
import { useShowMine } from '../../hooks/community/useShowMine';
import { isWithdrawn } from '../../services/cache';
import { goBack } from '../../services/navigation';

export function PostScreen({ route }) {
  const { groupId, postId } = route.params;
  const { t } = useTranslation('community');
  const { groupName, organizer } = useGroupRole(groupId);
  const { post, comments, addComment, reload } = usePost(groupId, postId);
  const list = useRef(null);
  const send = useShowMine(comments.items, addComment, () =>
    list.current?.scrollToEnd({ animated: false }),
  );
  const { sheet, openFor } = useTargetSheet({
    organizer,
    onDeleted: ({ targetId }) => targetId === postId && goBack(),
  });

  const composer = (
    <BoardComposer
      schema={newComment}
      label={t('post.field')}
      sendLabel={t('post.send')}
      onSend={send}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<Header title={t('post.title')} subtitle={groupName} />}
      footer={!isWithdrawn(post.error) && composer}
    >
      <Loaded query={post}>
        {(writing) => (
          <PagedList
            ref={list}
            query={comments}
            onRefresh={reload}
            header={<BoardRow writing={writing} onOptions={openFor} />}
            renderItem={({ item }) => <BoardRow writing={item} onOptions={openFor} />}
            empty={<Empty {...t('post.empty', { returnObjects: true })} />}
          />
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
