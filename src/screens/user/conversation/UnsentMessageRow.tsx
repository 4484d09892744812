import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { UnsentMessage } from '../../../hooks/useConversation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { deleteUnsentMessage, postFailedMessages } from '../../../services/requests/postMessages';
import { askConfirmation, dismissSnackbar } from '../../../stores/feedbackStore';

interface UnsentMessageRowProps {
  message: UnsentMessage;
  /** The conversation's failed messages. The last one has the Retry button for all of them. */
  failedMessages: UnsentMessage[];
}

export function UnsentMessageRow({ message, failedMessages }: UnsentMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const cause = useErrorMessage(message.error) ?? '';
  const failure = message.isSending ? undefined : `${t('conversation.notSent')} ${cause}`.trim();
  useAnnouncement(failure);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('conversation.deleteTitle'),
      message: t('conversation.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteUnsentMessage(message.id);
  }

  function retryMessages(): void {
    // The reminder, if it is on screen, counts these messages as not sent.
    dismissSnackbar();
    void postFailedMessages(message.requestId);
  }

  return (
    <Column gap="xs" style={styles.row}>
      <MessageBubble
        variant="unsent"
        senderName={t('conversation.you')}
        text={message.text}
        caption={message.isSending ? t('conversation.sending') : undefined}
      />
      {failure ? (
        <>
          <AppText variant="caption" color="error" style={styles.failure}>
            {failure}
          </AppText>
          <Row wrap>
            <Button variant="text" label={t('common.delete')} onPress={confirmDeletion} />
            {message === failedMessages.at(-1) && (
              <Chip
                icon="refresh"
                label={t(failedMessages.length > 1 ? 'conversation.retryAll' : 'common.retry')}
                onPress={retryMessages}
              />
            )}
          </Row>
        </>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  failure: { textAlign: 'right' },
});
