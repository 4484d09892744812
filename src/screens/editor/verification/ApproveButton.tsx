import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/ui/Button';
import { APPROVAL_DELAY_MS } from '../../../constants/profile';

/**
 * Starts disabled, so that a repeated tap on the previous screen cannot approve an unread profile.
 * DoubleTapGuard counts from the first tap, so it can expire before a slow response shows this one.
 */
export function ApproveButton(props: Pick<ButtonProps, 'isLoading' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), APPROVAL_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, []);

  return (
    <Button
      {...props}
      fill
      needsConnection
      icon="shield-checkmark-outline"
      label={t('verification.approve')}
      disabled={!isEnabled}
    />
  );
}
