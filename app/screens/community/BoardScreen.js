import { newPost } from '@activity-group-events/core/schemas/community.js';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoardComposer } from '../../components/community/BoardComposer';
import { BoardRow } from '../../components/community/BoardRow';
import { useTargetSheet } from '../../components/community/TargetSheet';
import { Button, Empty, Header, PagedList, Screen } from '../../components/ui';
import { useBoard } from '../../hooks/community/useBoard';
import { useGroupRole } from '../../hooks/community/useGroupRole';
import { useShowMine } from '../../hooks/community/useShowMine';
import { isWithdrawn } from '../../services/cache';

export function BoardScreen({ route, navigation }) {
  const { groupId } = route.params;
  const { t } = useTranslation('community');
  const { groupName, organizer } = useGroupRole(groupId);
  const { posts, addPost } = useBoard(groupId);
  const { sheet, openFor } = useTargetSheet({ organizer });
  const list = useRef(null);
  const send = useShowMine(posts.items, addPost, () => list.current?.scrollToOffset({ offset: 0 }));

  const composer = (
    <BoardComposer
      schema={newPost}
      label={t('board.field')}
      sendLabel={t('board.send')}
      onSend={send}
    />
  );

  const renderPost = ({ item: post }) => (
    <BoardRow writing={post} onOptions={openFor}>
      <Button
        small
        kind="ghost"
        icon={MessageCircle}
        label={t('board.comments', { count: post.commentCount })}
        onPress={() => navigation.navigate('Post', { groupId, postId: post.id })}
        style={styles.comments}
      />
    </BoardRow>
  );

  return (
    <Screen
      scroll={false}
      header={<Header title={t('board.title')} subtitle={groupName} />}
      footer={!isWithdrawn(posts.error) && composer}
    >
      <PagedList
        ref={list}
        query={posts}
        renderItem={renderPost}
        empty={<Empty icon={Newspaper} {...t('board.empty', { returnObjects: true })} />}
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ comments: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
