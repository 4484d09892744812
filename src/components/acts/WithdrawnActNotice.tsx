import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedActStore } from '../../stores/savedActStore';
import { Notice } from '../ui/Notice';

/** Renders nothing unless an editor has unpublished or deleted the saved act. */
export function WithdrawnActNotice({ actId }: { actId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isWithdrawn = useSavedActStore(({ savedActs }) =>
    savedActs.some((act) => act.id === actId && act.isWithdrawn),
  );
  if (!isWithdrawn) return null;
  return <Notice tone="warning" title={t('acts.withdrawn')} message={t('blogs.withdrawnHint')} />;
}
