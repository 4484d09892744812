import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Act } from '../../services/acts/types';
import { formatDate } from '../../utils/formatDate';
import { Pill } from '../ui/Pill';

export function ActDatePill({ asOfDate }: Pick<Act, 'asOfDate'>): ReactElement {
  const { t } = useTranslation();
  const label = asOfDate ? t('acts.asOf', { date: formatDate(asOfDate) }) : t('acts.undated');
  return <Pill tone="neutral" label={label} />;
}
