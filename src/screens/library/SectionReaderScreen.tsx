import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { BookmarkButton } from '../../components/publishing/BookmarkButton';
import { useAct, useSavedActRefresh, useSection } from '../../hooks/useActs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/types';
import type { ActOutline, ActSection } from '../../services/acts/types';
import { recordReadingPosition } from '../../stores/readingStore';
import { findChapter } from '../../utils/actContents';
import { MissingText } from './acts/MissingText';
import { ReaderFrame } from './acts/ReaderFrame';
import { SectionAppendix } from './acts/SectionAppendix';
import { SectionHeading } from './acts/SectionHeading';
import { SectionPager } from './acts/SectionPager';

interface SectionReaderProps extends ScreenProps<'SectionReader'> {
  outline: ActOutline;
  section: ActSection;
}

function SectionReader({ outline, section, navigation, route }: SectionReaderProps): ReactElement {
  const { act, sections } = outline;
  const { id: actId, fullTitle: actTitle, unitName } = act;
  const { id: sectionId, number, heading } = section;
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId);
  const fraction = (sectionIndex + 1) / sections.length;

  useAnnouncement(heading);
  useEffect(() => {
    void recordReadingPosition({ actId, actTitle, unitName, sectionId, number, heading, fraction });
  }, [actId, actTitle, unitName, sectionId, number, heading, fraction]);

  return (
    <ReaderFrame
      act={act}
      textKey={sectionId}
      fraction={fraction}
      targetIndex={route.params.paragraphIndex}
      paragraphs={section.text
        .split('\n')
        .map((text, index) => ({ text, ...section.paragraphs[index] }))}
      heading={
        <SectionHeading act={act} chapter={findChapter(outline, sectionIndex)} section={section} />
      }
      appendix={<SectionAppendix act={act} section={section} />}
      action={
        <BookmarkButton
          bookmark={{
            kind: 'section',
            targetId: sectionId,
            title: heading,
            source: actTitle,
            section: { actId, number, unitName },
          }}
        />
      }
      footer={
        <SectionPager
          outline={outline}
          sectionIndex={sectionIndex}
          onOpenSection={(nextSectionId) =>
            navigation.setParams({ sectionId: nextSectionId, paragraphIndex: null })
          }
          onOpenContents={() => navigation.popTo('ActContents', { actId })}
        />
      }
    />
  );
}

export function SectionReaderScreen(props: ScreenProps<'SectionReader'>): ReactElement {
  const { t } = useTranslation();
  const { actId, sectionId } = props.route.params;
  const act = useAct(actId);
  const section = useSection(act.data, sectionId);
  useSavedActRefresh();

  if (!act.data || section.data === undefined) {
    return <PlaceholderScreen title={t('common.tabs.Acts')} query={act.data ? section : act} />;
  }
  if (!section.data) return <MissingText act={act.data.act} />;
  return <SectionReader {...props} outline={act.data} section={section.data} />;
}
