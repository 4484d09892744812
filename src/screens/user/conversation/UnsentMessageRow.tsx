import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOutboxActions, type UnsentMessage } from '../../../hooks/useConversation';
import { getErrorMessage } from '../../../services/api/ApiError';
import { askConfirmation } from '../../../stores/feedbackStore';

export function UnsentMessageRow({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const { retryMessage, deleteMessage } = useOutboxActions(message.requestId);
  const cause = message.error ? ` ${getErrorMessage(message.error)}` : '';
  const failure = message.isSending ? undefined : t('conversation.notSent') + cause;
  useAnnouncement(failure);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('conversation.deleteTitle'),
      message: t('conversation.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMessage(message.id);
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
            <Chip icon="refresh" label={t('common.retry')} onPress={() => retryMessage(message)} />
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
