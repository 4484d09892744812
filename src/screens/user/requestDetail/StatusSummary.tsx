import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from '../../../components/requests/MessageBubble';
import { STATUS_APPEARANCE } from '../../../components/requests/statusPills';
import { Notice } from '../../../components/ui/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import type { ContactRequest } from '../../../hooks/useRequests';
import { translatePresets } from '../../../i18n/translatePresets';
import { formatDate } from '../../../utils/formatDate';

function describeStatus(
  { callerSide, contactState, status, decidedAt, isArchived }: ContactRequest,
  t: TFunction,
): string | undefined {
  // The footer explains a closed contact.
  if (contactState !== 'open') return undefined;
  if (callerSide === 'user') return t(`requests.detail.userStatuses.${status}`);
  if (status === 'withdrawn') return t('requests.detail.advocateStatuses.withdrawn');
  if (!decidedAt) return isArchived ? undefined : t('requests.detail.acceptHint');
  const decision = status === 'accepted' ? 'accepted' : 'declined';
  return t(`requests.detail.advocateStatuses.${decision}`, { date: formatDate(decidedAt) });
}

/** Says what the status means for the caller, and shows the advocate's note. */
export function StatusSummary({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const description = useIsSuspended() ? undefined : describeStatus(request, t);
  useAnnouncement(description);
  return (
    <>
      {description ? <Notice message={description} {...STATUS_APPEARANCE[request.status]} /> : null}
      {request.declineNote ? (
        <Column gap="xs">
          <SectionTitle title={t(`requests.detail.declineNote.${request.callerSide}`)} />
          <MessageBubble
            hasLinks
            variant={request.callerSide === 'user' ? 'received' : 'sent'}
            senderName={request.advocate.displayName}
            text={translatePresets(request.declineNote)}
          />
        </Column>
      ) : null}
    </>
  );
}
