import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsActSaved } from '../../hooks/useActs';
import type { Act, SectionEntry } from '../../services/acts/types';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { ActDatePill } from './ActDatePill';

/** The status, date and saved state of an act, or of one `section` of it. */
export function ActPills({ act, section }: { act: Act; section?: SectionEntry }): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsActSaved(act.id);
  const status = section?.isRepealed ? 'repealed' : act.status;
  return (
    <Row wrap>
      {/* A section's notice says more exactly than the act's status whether it applies. */}
      {!section?.notice && (
        <Pill
          tone={status === 'repealed' ? 'warning' : 'success'}
          label={t(`acts.status.${status}`)}
        />
      )}
      <ActDatePill asOfDate={act.asOfDate} />
      {isSaved && <Pill tone="neutral" icon="cloud-done-outline" label={t('acts.saved')} />}
    </Row>
  );
}
