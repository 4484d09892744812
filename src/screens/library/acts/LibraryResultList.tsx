import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActCard } from '../../../components/acts/ActCard';
import { PassageCard } from '../../../components/acts/PassageCard';
import { HelpNowNotice } from '../../../components/HelpNowNotice';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { BlogCard } from '../../../components/publishing/BlogCard';
import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { QueryPlaceholder } from '../../../components/ui/QueryPlaceholder';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { StateCard } from '../../../components/ui/StateCard';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLibrarySearch, type LibraryResults } from '../../../hooks/useLibrarySearch';
import { getHitReaderParams, getScheduleReaderParams } from '../../../navigation/sectionParams';
import { formatCitation } from '../../../utils/formatCitation';
import { groupFormFiles } from '../../../utils/groupFormFiles';
import { ActList } from './ActList';
import { FindInSavedButton } from './FindInSavedButton';

function MappingNote({
  mappedFrom,
  provision,
  actShortName,
  actTitle,
}: LibraryResults['mappingNotes'][number]): ReactElement {
  const { t } = useTranslation();
  const message = provision
    ? t('acts.mappingNote', { from: mappedFrom, to: formatCitation(actShortName, provision) })
    : t('acts.noMappingNote', { from: mappedFrom, act: actTitle });
  return <Notice tone="info" icon="swap-horizontal" message={message} />;
}

/** Schedules go first if one is cited, or if its heading fits better than the best section's. */
function areSchedulesFirst({
  practiceAreas: [area],
  schedules: [schedule],
  sections: [section],
}: Pick<LibraryResults, 'practiceAreas' | 'schedules' | 'sections'>): boolean {
  if (schedule?.match === 'citation') return true;
  // A rule of civil procedure is rarely the answer to a problem in another area of law.
  if (!schedule || (area && area.id !== 'civil')) return false;
  return schedule.headingHighlights.length > Math.max(1, section?.headingHighlights.length ?? 0);
}

function ScheduleResults({ schedules }: Pick<LibraryResults, 'schedules'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {schedules.length > 0 && <SectionTitle title={t('acts.ordersAndSchedules')} />}
      {schedules.map((hit, index) => (
        <PassageCard
          key={index}
          {...hit}
          onPress={() => navigation.navigate('ScheduleReader', getScheduleReaderParams(hit))}
        />
      ))}
      {schedules.some(({ isClassification }) => isClassification) && (
        <Notice tone="neutral" message={t('acts.classificationHint')} />
      )}
    </>
  );
}

function ResultGroups({
  practiceAreas,
  missingActTitle,
  mappingNotes,
  acts,
  sections,
  schedules,
  blogs,
  forms,
}: LibraryResults): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = [mappingNotes, acts, sections, schedules, blogs, forms].flat().length;
  const hasSchedulesFirst = areSchedulesFirst({ practiceAreas, schedules, sections });
  const missingActText = missingActTitle && t('acts.missingAct', { title: missingActTitle });
  useAnnouncement(t('acts.resultCount', { count }));
  if (count === 0)
    return (
      <StateCard
        icon="search-outline"
        title={t('acts.noResultsTitle')}
        message={missingActText || t('acts.noResultsMessage')}
      />
    );

  return (
    <>
      {missingActText ? <Notice tone="info" message={missingActText} /> : null}
      {mappingNotes.map((note, index) => (
        <MappingNote key={index} {...note} />
      ))}
      {acts.length > 0 && <SectionTitle title={t('acts.results.acts')} />}
      {acts.map((act) => (
        <ActCard key={act.id} act={act} />
      ))}
      {hasSchedulesFirst && <ScheduleResults schedules={schedules} />}
      {sections.length > 0 && <SectionTitle title={t('acts.results.sections')} />}
      {sections.map((hit) => (
        <PassageCard
          key={hit.id}
          {...hit}
          onPress={() => navigation.navigate('SectionReader', getHitReaderParams(hit))}
        />
      ))}
      {!hasSchedulesFirst && <ScheduleResults schedules={schedules} />}
      {blogs.length > 0 && <SectionTitle title={t('acts.results.blogs')} />}
      {blogs.map((blog) => (
        <BlogCard key={blog.id} blog={blog} />
      ))}
      {forms.length > 0 && (
        <>
          <SectionTitle title={t('acts.results.forms')} />
          <RowGroup>
            {groupFormFiles(forms).map((files) => (
              <FormRow key={files[0].id} files={files} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function LibraryResultList({ searchText }: { searchText: string }): ReactElement {
  const search = useLibrarySearch(searchText);
  const isOnline = useIsOnline();
  const hasResults = search.data !== undefined && !search.isPlaceholderData;
  if (!isOnline && !hasResults) return <ActList searchText={searchText} />;
  return (
    <ScrollBody key={searchText}>
      {!isOnline && <FindInSavedButton searchText={searchText} />}
      {search.data?.suggestsViolence && <HelpNowNotice />}
      {search.data ? <ResultGroups {...search.data} /> : <QueryPlaceholder query={search} />}
    </ScrollBody>
  );
}
