import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatComposer } from '../../components/community/ChatComposer';
import { MessageList } from '../../components/community/MessageList';
import { messageTarget } from '../../components/community/targets';
import { useTargetSheet } from '../../components/community/TargetSheet';
import { Header, Screen } from '../../components/ui';
import { useChat } from '../../hooks/community/useChat';
import { useGroupRole } from '../../hooks/community/useGroupRole';

export function ChatScreen({ route }) {
  const { groupId } = route.params;
  const { t } = useTranslation('community');
  const { groupName, organizer } = useGroupRole(groupId);
  const { query, messages, withdrawn } = useChat(groupId);
  const { sheet, openFor } = useTargetSheet({ organizer });
  const list = useRef(null);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <Screen
      scroll={false}
      header={<Header title={t('chat.title')} subtitle={groupName} />}
      footer={!withdrawn && <ChatComposer key={groupId} groupId={groupId} onSent={showNewest} />}
    >
      <MessageList
        ref={list}
        query={query}
        messages={messages}
        onPressMessage={(message) => openFor(messageTarget(message))}
      />
      {sheet}
    </Screen>
  );
}
