import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';

import type { ContactRequest } from '../../hooks/useRequests';
import type { Pill } from '../ui/Pill';

export const STATUS_APPEARANCE = {
  sent: { tone: 'pending', icon: 'paper-plane-outline' },
  read: { tone: 'info', icon: 'eye-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  declined: { tone: 'warning', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
} as const;

export function listStatusPills(
  request: ContactRequest,
  t: TFunction,
): ComponentProps<typeof Pill>[] {
  const { status, contactState, isArchived } = request;
  const pills: ComponentProps<typeof Pill>[] = [
    { label: t(`requests.statuses.${status}`), ...STATUS_APPEARANCE[status] },
  ];
  if (contactState === 'blocked') pills.push({ label: t('requests.block.status'), tone: 'error' });
  if (contactState === 'unavailable')
    pills.push({ label: t('requests.detail.closed'), tone: 'neutral' });
  if (isArchived) pills.push({ label: t('requests.archive.status'), tone: 'neutral' });
  return pills;
}
