import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedActStore } from '../../stores/savedActStore';
import { Notice } from '../ui/Notice';

export function useIsActWithdrawn(actId: string): boolean {
  return useSavedActStore(({ savedActs }) =>
    savedActs.some((act) => act.id === actId && act.isWithdrawn),
  );
}

/** Renders nothing unless an editor has unpublished or deleted the saved act. */
export function WithdrawnActNotice({ actId }: { actId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsActWithdrawn(actId)) return null;
  return <Notice tone="warning" title={t('acts.withdrawn')} message={t('blogs.withdrawnHint')} />;
}
