import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassageCard } from '../../../components/acts/PassageCard';
import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { useLibrarySearch, type SectionHit } from '../../../hooks/useLibrarySearch';
import { getHitReaderParams } from '../../../navigation/sectionParams';
import { groupFormFiles } from '../../../utils/groupFormFiles';

const SECTION_LIMIT = 10;
const UNCITED_SECTION_LIMIT = 3;
const MIN_MATCHED_HEADING_FRACTION = 0.5;

/** A problem's words occur in the text of many unrelated sections, but seldom make up a heading. */
function isRelevantHit({ match, heading, headingHighlights }: SectionHit): boolean {
  const matchedLength = headingHighlights.reduce((sum, { start, end }) => sum + end - start, 0);
  return match === 'topic' || matchedLength > MIN_MATCHED_HEADING_FRACTION * heading.length;
}

/** Returns the sections that the problem cites and their counterparts, or else the best matches. */
function selectSections(hits: SectionHit[]): SectionHit[] {
  const citedHits = hits.filter(({ match }) => match === 'citation' || match === 'mapping');
  return citedHits.length > 0
    ? citedHits
    : hits.filter(isRelevantHit).slice(0, UNCITED_SECTION_LIMIT);
}

/** The guide for a problem, and its sections and forms collapsed so that advocates stay in view. */
export function ProblemResources({ problem }: { problem: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    blogs = [],
    sections = [],
    forms = [],
  } = useLibrarySearch(problem, SECTION_LIMIT).data ?? {};
  const guide = blogs[0];
  const relatedSections = selectSections(sections);
  const hasRelatedItems = relatedSections.length + forms.length > 0;
  if (!guide && !hasRelatedItems) return null;

  return (
    <Column gap="md">
      <RowGroup>
        {guide && (
          <ListRow
            icon="bulb-outline"
            tone="warning"
            title={guide.title}
            subtitle={t('directory.guide')}
            onPress={() => navigation.navigate('BlogReader', { blogId: guide.id })}
          />
        )}
        {hasRelatedItems && (
          <ListRow
            title={t('directory.relatedLaw')}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
      {isExpanded &&
        relatedSections.map((hit) => (
          <PassageCard
            key={hit.id}
            {...hit}
            onPress={() => navigation.navigate('SectionReader', getHitReaderParams(hit))}
          />
        ))}
      {isExpanded && forms.length > 0 && (
        <RowGroup>
          {groupFormFiles(forms).map((files) => (
            <FormRow key={files[0].id} files={files} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
