import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import type { ContactRequest } from '../../../hooks/useRequests';
import { dialPhone } from '../../../services/openExternalUrl';
import { getCounterpart, getCounterpartPhone } from '../../../utils/counterpart';

export function CallButton({ request }: { request: ContactRequest }): ReactElement | null {
  const { t } = useTranslation();
  const phone = getCounterpartPhone(request);
  if (!phone) return null;
  return (
    <IconButton
      icon="call-outline"
      label={t('conversation.linkActions.phone', { target: getCounterpart(request).name })}
      onPress={() => dialPhone(phone)}
    />
  );
}
