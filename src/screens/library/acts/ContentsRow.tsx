import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SectionRow } from '../../../components/acts/SectionRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SPACING } from '../../../constants/theme';
import type { Act } from '../../../services/acts/types';
import type { Chapter, ContentsEntry } from '../../../utils/actContents';

interface ContentsRowProps {
  act: Act;
  entry: ContentsEntry;
  onToggleChapter: (chapter: Chapter) => void;
}

export function ContentsRow({ act, entry, onToggleChapter }: ContentsRowProps): ReactElement {
  const navigation = useNavigation();
  if (entry.kind === 'section') {
    const address = { actId: act.id, sectionId: entry.section.id };
    return (
      <SectionRow
        unitName={act.unitName}
        section={entry.section}
        onPress={() => navigation.navigate('SectionReader', address)}
      />
    );
  }

  return (
    <RowGroup style={{ marginTop: SPACING.md }}>
      {entry.kind === 'chapter' ? (
        <ListRow
          title={entry.chapter.title || entry.chapter.label}
          subtitle={`${entry.chapter.label} · ${entry.range}`}
          isExpanded={entry.isExpanded}
          actionIcon={entry.isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => onToggleChapter(entry.chapter)}
        />
      ) : (
        <ListRow
          icon="list-outline"
          title={entry.title}
          onPress={() =>
            navigation.navigate('ScheduleReader', {
              actId: act.id,
              scheduleIndex: entry.scheduleIndex,
            })
          }
        />
      )}
    </RowGroup>
  );
}
