import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactRequest } from '../../hooks/useRequests';
import { openRequest } from '../../navigation/requestActions';
import { Notice } from '../ui/Notice';
import { STATUS_APPEARANCE } from './statusPills';

interface EarlierRequestNoticeProps {
  request: ContactRequest;
  /** Replaces the title that states the request's status. */
  title?: string;
}

/** Links to a request that the person sent to the advocate on screen. */
export function EarlierRequestNotice({ request, title }: EarlierRequestNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = request.contactState === 'open';
  return (
    <Notice
      {...(isOpen ? STATUS_APPEARANCE[request.status] : { tone: 'neutral' })}
      title={title ?? t(`requests.history.${isOpen ? request.status : 'closed'}`)}
      message={request.subject}
      onPress={() => openRequest(request)}
    />
  );
}
