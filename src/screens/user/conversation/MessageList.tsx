import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { NextPagePlaceholder } from '../../../components/ui/PagedList';
import { Pill } from '../../../components/ui/Pill';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  useFirstUnreadMessage,
  useMarkMessagesRead,
  useUnsentMessages,
  type MessageQuery,
} from '../../../hooks/useConversation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { listPageItems, loadNextPage } from '../../../hooks/usePagedQuery';
import type { ContactRequest } from '../../../hooks/useRequests';
import { hasErrorCode } from '../../../services/api/ApiError';
import { findUnloadedMessage, type DisplayedMessage } from '../../../services/requests/lastMessage';
import { formatDate } from '../../../utils/formatDate';
import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

/** A new message scrolls into view, unless the person is reading older ones. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  request: ContactRequest;
  query: MessageQuery;
}

/** The request's own text is the first entry of its conversation. */
function ConversationStart({
  request,
  isEmpty,
}: {
  request: ContactRequest;
  isEmpty: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { message: text, createdAt, decidedAt } = request;
  return (
    <Column gap="sm">
      <MessageRow showsDate request={request} message={{ senderSide: 'user', text, createdAt }} />
      <Column gap="md" style={styles.notes}>
        {decidedAt && (
          <Pill
            tone="success"
            icon="checkmark-circle-outline"
            label={t('conversation.accepted', { date: formatDate(decidedAt) })}
          />
        )}
        {isEmpty && (
          <AppText isCentered variant="caption" color="textSecondary">
            {t('conversation.noMessages')}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

function MissingMessagesNotice({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={title}
      message={t('conversation.missingHint')}
    />
  );
}

/** The list is inverted: its header is at the bottom of the screen, and its footer at the top. */
export function MessageList({ request, query }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { data, hasNextPage } = query;
  const messages = useMemo(() => listPageItems(data), [data]);
  const unsentMessages = useUnsentMessages(request.id, messages);
  const failedMessages = unsentMessages.filter(({ isSending }) => !isSending);
  const unloadedMessage = findUnloadedMessage(request, messages);
  const firstUnreadMessage = useFirstUnreadMessage(request, messages, hasNextPage);
  const isOffline = !useIsOnline() || hasErrorCode(query.error, 'unreachable');
  const [newestMessage] = messages;
  const unansweredMessage =
    newestMessage?.senderSide === request.callerSide ? undefined : newestMessage;
  useMarkMessagesRead(request.id, unansweredMessage?.id);
  useAnnouncement(unansweredMessage?.text);

  const listRef = useRef<FlatList>(null);
  const newestUnsentId = unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUnsentId]);

  function isFirstOfDay(
    { createdAt }: DisplayedMessage,
    previousMessage?: DisplayedMessage,
  ): boolean {
    return !isSameDay(createdAt, (previousMessage ?? request).createdAt);
  }

  return (
    <FlatList
      inverted
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      data={messages}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => loadNextPage(query)}
      renderItem={({ item, index }) => (
        <MessageRow
          request={request}
          message={item}
          showsDate={isFirstOfDay(item, messages[index + 1])}
          isFirstUnread={item === firstUnreadMessage}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm">
          {isOffline && unloadedMessage && (
            <MissingMessagesNotice title={t('conversation.possiblyMissing')} />
          )}
          {unloadedMessage && (
            <MessageRow
              request={request}
              message={unloadedMessage}
              showsDate={isFirstOfDay(unloadedMessage, newestMessage)}
            />
          )}
          {!isOffline && query.isRefetchError && (
            <Notice tone="warning" message={t('conversation.outdated')} />
          )}
          {unsentMessages.map((message) => (
            <UnsentMessageRow key={message.id} message={message} failedMessages={failedMessages} />
          ))}
        </Column>
      }
      ListFooterComponent={
        <Column gap="sm">
          {(isOffline || !hasNextPage) && (
            <ConversationStart
              request={request}
              isEmpty={!unloadedMessage && messages.length + unsentMessages.length === 0}
            />
          )}
          {isOffline && hasNextPage && (
            <MissingMessagesNotice title={t('conversation.earlierMissing')} />
          )}
          {!isOffline && (!data || hasNextPage) && <NextPagePlaceholder query={query} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end places a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  notes: { alignItems: 'center', paddingVertical: SPACING.sm },
});
