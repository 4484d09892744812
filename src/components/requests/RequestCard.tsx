import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTACT_METHOD_ICONS } from '../../constants/requests';
import type { ContactRequest } from '../../hooks/useRequests';
import { openRequest } from '../../navigation/requestActions';
import { getMessageDraftKey } from '../../services/requests/draftKeys';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { getCounterpart } from '../../utils/counterpart';
import { formatRecentDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { PressableCard } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { listStatusPills } from './statusPills';

export function RequestCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const { subject, preferredMethod, unreadCount, lastMessage } = request;
  const { name, listing } = getCounterpart(request);
  const hasUnsentMessage = useOutboxStore(({ messages }) =>
    messages.some(({ requestId }) => requestId === request.id),
  );
  const draft = useDraftStore(
    ({ drafts }) => drafts[getMessageDraftKey(request.id)] as string | undefined,
  );
  const date = formatRecentDate(request.lastActivityAt);
  const text = lastMessage?.excerpt ?? request.message;
  const isOwnMessage = lastMessage?.senderSide === request.callerSide;
  const messagePreview = isOwnMessage ? t('requests.list.ownMessage', { text }) : text;
  // A closed conversation has no field in which to finish or erase its draft.
  const draftPreview =
    draft && request.contactState === 'open' ? t('conversation.draft', { text: draft }) : null;
  const previewColor = unreadCount > 0 ? 'text' : 'textSecondary';
  const unreadLabel = unreadCount > 0 && t('common.unreadCount', { count: unreadCount });
  const pills = listStatusPills(request, t);
  if (request.callerSide === 'advocate' && request.contactState === 'open') {
    pills.push({
      label: t(`requests.methods.${preferredMethod}`),
      tone: 'neutral',
      icon: CONTACT_METHOD_ICONS[preferredMethod],
    });
  }
  if (hasUnsentMessage) pills.push({ label: t('requests.list.unsentMessage'), tone: 'error' });
  const labelParts = [
    name,
    subject,
    ...pills.map(({ label }) => label),
    unreadLabel,
    date,
    draftPreview,
  ];

  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openRequest(request, hasUnsentMessage || draftPreview !== null)}
    >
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
            color={draftPreview ? 'error' : previewColor}
            numberOfLines={1}
          >
            {(draftPreview ?? messagePreview).replace(/\s+/g, ' ')}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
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
