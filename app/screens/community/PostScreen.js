import { newComment } from '@activity-group-events/core/schemas/community.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardComposer } from '../../components/community/BoardComposer';
import { BoardRow } from '../../components/community/BoardRow';
import { useTargetSheet } from '../../components/community/TargetSheet';
import { Empty, Header, Loaded, PagedList, Screen } from '../../components/ui';
import { useGroupRole } from '../../hooks/community/useGroupRole';
import { useApi, usePaged } from '../../hooks/useApi';
import { isWithdrawn, refresh } from '../../services/cache';
import { goBack } from '../../services/navigation';

const PARAMS = { limit: 100 };

export function PostScreen({ route }) {
  const { groupId, postId } = route.params;
  const { t } = useTranslation('community');
  const { groupName, organizer } = useGroupRole(groupId);
  const path = `/posts/${postId}`;
  const post = useApi(path);
  const comments = usePaged(`${path}/comments`, { params: PARAMS });
  const list = useRef(null);
  const { sheet, openFor } = useTargetSheet({
    organizer,
    onDeleted: ({ targetId }) => targetId === postId && goBack(),
  });

  const composer = (
    <BoardComposer
      path={`${path}/comments`}
      schema={newComment}
      label={t('post.field')}
      sendLabel={t('post.send')}
      onSent={() => list.current?.scrollToEnd()}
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
            onRefresh={() => refresh(path)}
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
