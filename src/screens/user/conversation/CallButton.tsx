import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { useAdvocate } from '../../../hooks/useAdvocates';
import type { ContactRequest } from '../../../hooks/useRequests';
import { isNotFoundError } from '../../../services/api/ApiError';
import { dialPhone } from '../../../services/openExternalUrl';

interface CallButtonProps {
  request: ContactRequest;
}

function DialButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="call-outline"
      label={t('conversation.linkActions.phone', { target: name })}
      onPress={() => dialPhone(phone)}
    />
  );
}

function AdvocateCallButton({ request }: CallButtonProps): ReactElement | null {
  const { data: profile, error } = useAdvocate(request.advocateId);
  if (!profile?.phone || isNotFoundError(error)) return null;
  return <DialButton name={profile.displayName} phone={profile.phone} />;
}

/** Calls the number in an accepted request, or the one on the advocate's public profile. */
export function CallButton({ request }: CallButtonProps): ReactElement | null {
  if (request.contactState !== 'open') return null;
  if (request.callerSide === 'user') {
    return request.advocate.listing && <AdvocateCallButton request={request} />;
  }
  const { name, phone } = request.requester;
  return phone ? <DialButton name={name} phone={phone} /> : null;
}
