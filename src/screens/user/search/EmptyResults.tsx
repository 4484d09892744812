import type { ReactElement } from 'react';

import { HelplineList } from '../../../components/help/Helplines';
import { RowGroup } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Stack';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import type { AdvocatePage } from '../../../hooks/useAdvocates';
import { HelpNowRow } from './HelpNowRow';
import { LegalAidOffer } from './LegalAidOffer';
import { NoResults } from './NoResults';
import { SelfHarmSupport } from './SelfHarmSupport';

/** Whether the search text asks for urgent help and matches no practice area or advocate. */
export function isHelpOnly({ suggestsViolence, suggestedAreas, items }: AdvocatePage): boolean {
  return Boolean(suggestsViolence) && !suggestedAreas && items.length === 0;
}

interface EmptyResultsProps {
  firstPage: AdvocatePage | undefined;
  controls: FilterControls;
}

/** What a search without advocates offers, apart from the help that `ResultsHeader` shows. */
export function EmptyResults({ firstPage, controls }: EmptyResultsProps): ReactElement | null {
  if (!firstPage) return null;
  if (firstPage.suggestsSelfHarm) return <SelfHarmSupport />;
  if (isHelpOnly(firstPage)) return <HelplineList />;
  return (
    <Column gap="md">
      <NoResults controls={controls} relaxation={firstPage.relaxation} />
      {!firstPage.suggestsViolence && (
        <RowGroup>
          <HelpNowRow />
        </RowGroup>
      )}
      {!firstPage.suggestsLegalAid && <LegalAidOffer />}
    </Column>
  );
}
