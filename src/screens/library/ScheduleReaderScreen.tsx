import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActPills } from '../../components/acts/ActPills';
import { RepealBanner } from '../../components/acts/RepealBanner';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Stack';
import { useAct, useSchedule } from '../../hooks/useActs';
import type { ScreenProps } from '../../navigation/types';
import { MissingText } from './acts/MissingText';
import { AmendmentNotes } from './acts/NoteList';
import { ReaderFrame } from './acts/ReaderFrame';
import type { Paragraph } from './acts/StatuteParagraph';

const CELL_SEPARATOR = ' | ';

function createParagraph(line: string): Paragraph {
  const cells = line.split(CELL_SEPARATOR);
  if (cells.length > 1) return { text: line, cells: cells.filter(Boolean) };
  return { text: line, kind: /[A-Z]{4}/.test(line) && !/[a-z]/.test(line) ? 'caption' : 'text' };
}

export function ScheduleReaderScreen({ route }: ScreenProps<'ScheduleReader'>): ReactElement {
  const { t } = useTranslation();
  const actQuery = useAct(route.params.actId);
  const schedule = useSchedule(actQuery.data, route.params.scheduleIndex);

  if (!actQuery.data || schedule.data === undefined) {
    return (
      <PlaceholderScreen title={t('acts.schedules')} query={actQuery.data ? schedule : actQuery} />
    );
  }
  const { act } = actQuery.data;
  if (!schedule.data) return <MissingText act={act} />;

  const { title, text, amendmentNotes } = schedule.data;
  const heading = (
    <Column gap="md">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <ActPills act={act} />
      <RepealBanner act={act} />
    </Column>
  );
  return (
    <ReaderFrame
      act={act}
      textKey={title}
      fraction={1}
      targetIndex={route.params.paragraphIndex}
      paragraphs={text.split('\n').map(createParagraph)}
      heading={heading}
      appendix={<AmendmentNotes notes={amendmentNotes} />}
    />
  );
}
