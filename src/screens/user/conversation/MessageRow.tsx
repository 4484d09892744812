import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import type { ContactRequest } from '../../../hooks/useRequests';
import type { ConversationMessage } from '../../../services/requests/postMessages';
import { getCounterpart } from '../../../utils/counterpart';
import { formatDate, formatTime } from '../../../utils/formatDate';

interface MessageRowProps {
  request: ContactRequest;
  message: Pick<ConversationMessage, 'senderSide' | 'text' | 'createdAt'>;
  showsDate: boolean;
}

export function MessageRow({ request, message, showsDate }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { createdAt } = message;
  const isOwnMessage = message.senderSide === request.callerSide;
  return (
    <Column>
      {showsDate && (
        <AppText isCentered variant="tag" color="textSecondary" style={styles.date}>
          {isToday(createdAt) ? t('conversation.today') : formatDate(createdAt)}
        </AppText>
      )}
      <MessageBubble
        hasLinks
        variant={isOwnMessage ? 'sent' : 'received'}
        senderName={isOwnMessage ? t('conversation.you') : getCounterpart(request).name}
        text={message.text}
        caption={formatTime(createdAt)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ date: { paddingTop: SPACING.sm, paddingBottom: SPACING.md } });
