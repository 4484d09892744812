import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCE } from '../../../components/requests/statusPills';
import { Notice } from '../../../components/ui/Notice';
import type { ContactRequest } from '../../../hooks/useRequests';
import { openRequest } from '../../../navigation/requestActions';

/** Links from an advocate's profile to a request that the person sent them. */
export function EarlierRequestNotice({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const isOpen = request.contactState === 'open';
  return (
    <Notice
      {...(isOpen ? STATUS_APPEARANCE[request.status] : { tone: 'neutral' })}
      title={t(`requests.history.${isOpen ? request.status : 'closed'}`)}
      message={request.subject}
      onPress={() => openRequest(request)}
    />
  );
}
