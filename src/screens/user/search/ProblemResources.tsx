import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { useLibrarySearch } from '../../../hooks/useLibrarySearch';
import { getHitReaderParams } from '../../../navigation/sectionParams';

const SECTION_LIMIT = 3;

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
  const hasRelatedItems = sections.length + forms.length > 0;
  if (!guide && !hasRelatedItems) return null;

  return (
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
          actionIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded &&
        sections.map((hit) => (
          <ListRow
            key={hit.id}
            leading={<IconTile text={hit.number} />}
            title={hit.heading}
            subtitle={hit.actTitle}
            onPress={() => navigation.navigate('SectionReader', getHitReaderParams(hit))}
          />
        ))}
      {isExpanded && forms.map((form) => <FormRow key={form.id} form={form} />)}
    </RowGroup>
  );
}
