import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import type { ContactRequest } from '../../../hooks/useRequests';
import type { DisplayedMessage } from '../../../services/requests/lastMessage';
import { getCounterpart } from '../../../utils/counterpart';
import { formatDate, formatTime } from '../../../utils/formatDate';
import { UnreadDivider } from './UnreadDivider';

interface MessageRowProps {
  request: ContactRequest;
  message: DisplayedMessage;
  showsDate: boolean;
  isFirstUnread?: boolean;
}

export function MessageRow({
  request,
  message,
  showsDate,
  isFirstUnread = false,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, createdAt, isTruncated } = message;
  const time = formatTime(createdAt);
  const isOwnMessage = message.senderSide === request.callerSide;
  return (
    <Column>
      {showsDate && (
        <AppText isCentered variant="tag" color="textSecondary" style={styles.date}>
          {isToday(createdAt) ? t('conversation.today') : formatDate(createdAt)}
        </AppText>
      )}
      {isFirstUnread && <UnreadDivider />}
      <MessageBubble
        // A truncated number or address would open the wrong target.
        hasLinks={!isTruncated}
        variant={isOwnMessage ? 'sent' : 'received'}
        senderName={isOwnMessage ? t('conversation.you') : getCounterpart(request).name}
        text={isTruncated ? `${text}…` : text}
        caption={isTruncated ? t('conversation.excerptCaption', { time }) : time}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ date: { paddingTop: SPACING.sm, paddingBottom: SPACING.md } });
