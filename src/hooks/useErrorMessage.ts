import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '../services/api/ApiError';
import { useIsOnline } from './useIsOnline';

/** The message of a failure that stays on screen, where "You're offline." can stop being true. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error) return undefined;
  return isOnline && hasErrorCode(error, 'unreachable')
    ? t('common.connectionDropped')
    : getErrorMessage(error);
}
