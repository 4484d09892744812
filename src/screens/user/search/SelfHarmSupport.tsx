import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelplineRow } from '../../../components/help/Helplines';
import { RowGroup } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { HelpNowRow } from './HelpNowRow';

/** Replaces the results of a search that states an intention of self-harm. */
export function SelfHarmSupport(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('help.selfHarmMessage'));
  return (
    <Column gap="md">
      <Notice icon="heart" title={t('help.selfHarmTitle')} message={t('help.selfHarmMessage')} />
      <RowGroup>
        <HelplineRow id="mentalHealth" />
        <HelplineRow id="emergency" />
        <HelpNowRow />
      </RowGroup>
    </Column>
  );
}
