import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../hooks/useOwnProfile';
import { Pill } from '../ui/Pill';

const STATUS_STYLES = {
  draft: { tone: 'warning', icon: 'create-outline' },
  pending: { tone: 'pending', icon: 'time-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
} as const;

export function ProfileStatusPill({ status }: { status: Profile['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`profile.status.${status}`)} {...STATUS_STYLES[status]} />;
}
