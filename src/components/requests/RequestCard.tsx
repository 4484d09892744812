import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cacheRequest, type ContactRequest } from '../../hooks/useRequests';
import { useOutboxStore } from '../../stores/outboxStore';
import { getCounterpart } from '../../utils/counterpart';
import { formatRecentDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { PressableCard } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { RequestStatusPill } from './RequestStatusPill';

/** Opens the conversation once it has a message, and the request's detail before that. */
export function RequestCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subject, status, unreadCount, lastMessage } = request;
  const { name, listing } = getCounterpart(request);
  const hasUnsentMessage = useOutboxStore(({ messages }) =>
    messages.some(({ requestId }) => requestId === request.id),
  );
  const date = formatRecentDate(request.lastActivityAt);
  const text = (lastMessage?.excerpt ?? request.message).replace(/\s+/g, ' ');
  const isOwnMessage = lastMessage?.senderSide === request.callerSide;
  const unreadLabel = unreadCount > 0 && t('common.unreadCount', { count: unreadCount });
  const labelParts = [
    name,
    subject,
    t(`requests.statuses.${status}`),
    unreadLabel,
    hasUnsentMessage && t('requests.list.unsentMessage'),
    date,
  ];

  function openRequest(): void {
    cacheRequest(request);
    navigation.navigate(lastMessage ? 'Conversation' : 'RequestDetail', { requestId: request.id });
  }

  return (
    <PressableCard label={labelParts.filter(Boolean).join(', ')} onPress={openRequest}>
      <Row gap="md">
        <Avatar name={name} photoUrl={listing?.thumbnailUrl} isVerified={listing !== null} />
        <Column fill>
          <AppText variant="subheading" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="label" color="primary" numberOfLines={2}>
            {subject}
          </AppText>
          <AppText
            variant="caption"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {isOwnMessage ? t('requests.list.ownMessage', { text }) : text}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        <RequestStatusPill status={status} />
        {request.contactState === 'blocked' && (
          <Pill tone="error" label={t('requests.block.status')} />
        )}
        {hasUnsentMessage && <Pill tone="error" label={t('requests.list.unsentMessage')} />}
        <Row style={styles.activity}>
          <AppText variant="caption" color="textSecondary">
            {date}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ activity: { marginLeft: 'auto' } });
