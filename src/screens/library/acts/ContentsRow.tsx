import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '../../../components/acts/SectionRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Pill } from '../../../components/ui/Pill';
import { SPACING } from '../../../constants/theme';
import type { Act } from '../../../services/acts/types';
import type { Chapter, ContentsEntry } from '../../../utils/actContents';
import { useReaderNavigation } from './useReaderNavigation';

interface ContentsRowProps {
  act: Act;
  entry: ContentsEntry;
  isCurrent: boolean;
  onToggleChapter: (chapter: Chapter) => void;
}

export function ContentsRow({
  act,
  entry,
  isCurrent,
  onToggleChapter,
}: ContentsRowProps): ReactElement {
  const { t } = useTranslation();
  const { openContentsEntry } = useReaderNavigation();

  if (entry.kind === 'section') {
    const address = { actId: act.id, sectionId: entry.section.id };
    return (
      <SectionRow
        unitName={act.unitName}
        section={entry.section}
        onPress={() => openContentsEntry('SectionReader', address)}
      >
        {isCurrent && <Pill tone="primary" label={t('acts.current')} />}
      </SectionRow>
    );
  }

  return (
    <RowGroup style={{ marginTop: SPACING.md }}>
      {entry.kind === 'chapter' ? (
        <ListRow
          title={entry.chapter.title || entry.chapter.label}
          subtitle={`${entry.chapter.label} · ${entry.range}`}
          isExpanded={entry.isExpanded}
          onPress={() => onToggleChapter(entry.chapter)}
        />
      ) : (
        <ListRow
          icon="list-outline"
          title={entry.title}
          subtitle={isCurrent ? t('acts.current') : entry.subtitle}
          onPress={() =>
            openContentsEntry('ScheduleReader', {
              actId: act.id,
              scheduleIndex: entry.scheduleIndex,
              paragraphIndex: entry.paragraphIndex,
            })
          }
        />
      )}
    </RowGroup>
  );
}
