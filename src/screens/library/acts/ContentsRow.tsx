import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionNoticePill } from '../../../components/acts/SectionNotice';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { Act, SectionEntry } from '../../../services/acts/types';
import type { Chapter, ContentsEntry } from '../../../utils/actContents';

function SectionRow({ act, section }: { act: Act; section: SectionEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { number, heading, isRepealed } = section;
  return (
    <Touchable
      label={`${t(`acts.unit.${act.unitName}`, { number })}, ${heading}`}
      onPress={() => navigation.navigate('SectionReader', { actId: act.id, sectionId: section.id })}
    >
      <Row style={styles.sectionRow}>
        <AppText variant="label" color="primary" style={styles.number}>
          {number}
        </AppText>
        <Row fill wrap>
          <AppText color={isRepealed ? 'textSecondary' : 'text'}>{heading}</AppText>
          <SectionNoticePill notice={section.notice} />
        </Row>
      </Row>
    </Touchable>
  );
}

interface ContentsRowProps {
  act: Act;
  entry: ContentsEntry;
  onToggleChapter: (chapter: Chapter) => void;
}

export function ContentsRow({ act, entry, onToggleChapter }: ContentsRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  if (entry.kind === 'section') return <SectionRow act={act} section={entry.section} />;

  return (
    <RowGroup style={styles.group}>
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

const useStyles = createThemedStyles(({ colors }) => ({
  group: { marginTop: SPACING.md },
  sectionRow: {
    alignItems: 'baseline',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  number: { minWidth: 40 },
}));
