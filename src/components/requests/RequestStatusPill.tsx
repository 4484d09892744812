import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactRequest } from '../../hooks/useRequests';
import { Pill } from '../ui/Pill';

export const STATUS_APPEARANCE = {
  sent: { tone: 'pending', icon: 'paper-plane-outline' },
  read: { tone: 'info', icon: 'eye-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  declined: { tone: 'warning', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
} as const;

export function RequestStatusPill({ status }: Pick<ContactRequest, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`requests.statuses.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
