import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCitedParagraph } from '../../../server/src/shared/paragraph-labels';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { BookmarkButton } from '../../components/publishing/BookmarkButton';
import { useAct, useSavedActRefresh, useSection } from '../../hooks/useActs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { buildDeepLink } from '../../navigation/deepLinks';
import type { ScreenProps } from '../../navigation/types';
import type { ActOutline, ActSection } from '../../services/acts/types';
import { recordReadingPosition } from '../../stores/readingStore';
import { findChapter } from '../../utils/actContents';
import { quoteParagraph } from '../../utils/quotations';
import { listSectionParagraphs } from '../../utils/scheduleParagraphs';
import { formatSectionTitle } from '../../utils/sectionLinks';
import { ActPlaceholder } from './acts/ActPlaceholder';
import { MissingText } from './acts/MissingText';
import { ReaderFrame } from './acts/ReaderFrame';
import { ReaderPager } from './acts/ReaderPager';
import { SectionAppendix } from './acts/SectionAppendix';
import { SectionHeading } from './acts/SectionHeading';
import { useReaderNavigation } from './acts/useReaderNavigation';

interface SectionReaderProps extends ScreenProps<'SectionReader'> {
  outline: ActOutline;
  section: ActSection;
}

function SectionReader({ outline, section, navigation, route }: SectionReaderProps): ReactElement {
  const { openContents } = useReaderNavigation();
  const { act, sections } = outline;
  const { id: actId, fullTitle: actTitle, unitName } = act;
  const { id: sectionId, number, heading } = section;
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId);
  const fraction = (sectionIndex + 1) / sections.length;
  const link = buildDeepLink({ name: 'SectionReader', params: { actId, sectionId } });
  const isFocused = useIsFocused();

  useAnnouncement(heading);
  useEffect(() => {
    if (!isFocused) return;
    void recordReadingPosition({ actId, actTitle, unitName, sectionId, number, heading, fraction });
  }, [isFocused, actId, actTitle, unitName, sectionId, number, heading, fraction]);

  return (
    <ReaderFrame
      act={act}
      name={formatSectionTitle(unitName, number)}
      textKey={sectionId}
      link={link}
      getQuotation={(index) => quoteParagraph(act, section, index)}
      fraction={fraction}
      targetIndex={route.params.paragraphIndex}
      markedIndexes={route.params.provision
        ?.split(', ')
        .map((part) => findCitedParagraph(section.text, part))}
      paragraphs={listSectionParagraphs(section)}
      renderHeading={(noticesRef) => (
        <SectionHeading
          act={act}
          chapter={findChapter(outline, sectionIndex)}
          section={section}
          noticesRef={noticesRef}
        />
      )}
      appendix={<SectionAppendix act={act} section={section} link={link} />}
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
        <ReaderPager
          index={sectionIndex}
          getName={(index) =>
            sections[index] && formatSectionTitle(unitName, sections[index].number)
          }
          onOpen={(index) =>
            navigation.setParams({
              sectionId: sections[index]?.id,
              paragraphIndex: null,
              provision: undefined,
            })
          }
          onOpenContents={() => openContents(actId, sectionId)}
        />
      }
    />
  );
}

export function SectionReaderScreen(props: ScreenProps<'SectionReader'>): ReactElement {
  const { t } = useTranslation();
  const { actId, actTitle, sectionId } = props.route.params;
  const act = useAct(actId);
  const section = useSection(act.data, sectionId);
  useSavedActRefresh();

  const title = t('common.tabs.Acts');
  if (!act.data) return <ActPlaceholder title={title} actTitle={actTitle} query={act} />;
  if (section.data === undefined) return <PlaceholderScreen title={title} query={section} />;
  if (!section.data) return <MissingText act={act.data.act} />;
  return <SectionReader {...props} outline={act.data} section={section.data} />;
}
