import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnblock, type Block } from '../../hooks/useBlocks';
import { Footer } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

interface BlockedFooterProps {
  person: Pick<Block, 'accountId' | 'name'>;
  /** An action that remains possible. */
  children?: ReactElement;
}

/** Replaces a screen's actions while the caller has blocked `person`. */
export function BlockedFooter({ person, children }: BlockedFooterProps): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblock(person);
  return (
    <Footer>
      <Notice tone="neutral" icon="ban-outline" message={t('requests.block.notice')} />
      <Row wrap>
        {children}
        <Button
          fill
          needsConnection
          variant="tonal"
          label={t('requests.block.unblock')}
          isLoading={unblock.isPending}
          onPress={unblock.mutate}
        />
      </Row>
    </Footer>
  );
}
