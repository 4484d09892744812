import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactRequest } from '../../hooks/useRequests';
import { getCounterpart } from '../../utils/counterpart';
import { Footer } from '../layout/Screen';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { BlockedFooter } from './BlockedFooter';

interface ClosedContactFooterProps {
  request: ContactRequest;
  /** An action that remains possible. */
  children?: ReactElement;
}

/** Replaces a screen's actions while the two parties cannot contact each other. */
export function ClosedContactFooter({ request, children }: ClosedContactFooterProps): ReactElement {
  const { t } = useTranslation();
  if (request.contactState === 'blocked')
    return <BlockedFooter person={getCounterpart(request)}>{children}</BlockedFooter>;
  return (
    <Footer>
      <Notice tone="neutral" icon="ban-outline" message={t('requests.detail.unavailable')} />
      {children && <Row>{children}</Row>}
    </Footer>
  );
}
