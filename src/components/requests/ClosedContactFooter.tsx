import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnblock } from '../../hooks/useBlocks';
import type { ContactRequest } from '../../hooks/useRequests';
import { getCounterpart } from '../../utils/counterpart';
import { Footer } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

interface ClosedContactFooterProps {
  request: ContactRequest;
  /** An action that remains possible. */
  children?: ReactElement;
}

/** Replaces a screen's actions while the two parties cannot contact each other. */
export function ClosedContactFooter({ request, children }: ClosedContactFooterProps): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblock(getCounterpart(request));
  const isBlocked = request.contactState === 'blocked';
  return (
    <Footer>
      <Notice
        tone="neutral"
        icon="ban-outline"
        message={t(isBlocked ? 'requests.block.notice' : 'requests.detail.unavailable')}
      />
      {(isBlocked || children) && (
        <Row wrap>
          {children}
          {isBlocked && (
            <Button
              fill
              needsConnection
              variant="tonal"
              label={t('requests.block.unblock')}
              isLoading={unblock.isPending}
              onPress={unblock.mutate}
            />
          )}
        </Row>
      )}
    </Footer>
  );
}
