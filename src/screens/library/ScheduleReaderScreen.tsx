import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActPills } from '../../components/acts/ActPills';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Stack';
import { useAct, useSavedActRefresh, useSchedule } from '../../hooks/useActs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { buildDeepLink } from '../../navigation/deepLinks';
import type { ScreenProps, StackParams } from '../../navigation/types';
import type { ActOutline, Schedule } from '../../services/acts/types';
import { recordReadingPosition } from '../../stores/readingStore';
import { getScheduleKey } from '../../utils/actContents';
import { formatScheduleName } from '../../utils/formatCitation';
import { listScheduleParagraphs } from '../../utils/scheduleParagraphs';
import { quoteSchedulePart } from '../../utils/scheduleQuotations';
import { ActPlaceholder } from './acts/ActPlaceholder';
import { MissingText } from './acts/MissingText';
import { AmendmentNotes } from './acts/NoteList';
import { ReaderFrame } from './acts/ReaderFrame';
import { ReaderNotices } from './acts/ReaderNotices';
import { ReaderPager } from './acts/ReaderPager';
import { useReaderNavigation } from './acts/useReaderNavigation';

interface ScheduleReaderProps extends ScreenProps<'ScheduleReader'> {
  outline: ActOutline;
  schedule: Schedule;
  scheduleIndex: number;
}

/** Returns -1 if the act no longer has a schedule with `scheduleTitle`. */
function findScheduleIndex(
  titles: string[],
  { scheduleIndex, scheduleTitle }: StackParams['ScheduleReader'],
): number {
  const hasMoved = scheduleTitle !== undefined && titles[scheduleIndex] !== scheduleTitle;
  return hasMoved ? titles.indexOf(scheduleTitle) : scheduleIndex;
}

function ScheduleReader({
  outline,
  schedule,
  scheduleIndex,
  navigation,
  route,
}: ScheduleReaderProps): ReactElement {
  const { openContents } = useReaderNavigation();
  const { act, scheduleTitles } = outline;
  const { id: actId, fullTitle: actTitle } = act;
  const { paragraphIndex } = route.params;
  const { title, amendmentNotes } = schedule;
  const paragraphs = useMemo(() => listScheduleParagraphs(schedule), [schedule]);
  const fraction = (scheduleIndex + 1) / scheduleTitles.length;
  const isFocused = useIsFocused();

  useAnnouncement(title);
  useEffect(() => {
    if (!isFocused) return;
    const location = { scheduleIndex, scheduleTitle: title, paragraphIndex };
    void recordReadingPosition({ actId, actTitle, fraction, ...location });
  }, [isFocused, actId, actTitle, fraction, scheduleIndex, title, paragraphIndex]);

  return (
    <ReaderFrame
      act={act}
      name={formatScheduleName(title)}
      textKey={getScheduleKey(scheduleIndex)}
      link={buildDeepLink({ name: 'ActContents', params: { actId } })}
      getQuotation={(index) => quoteSchedulePart(act, title, paragraphs, index)}
      fraction={fraction}
      targetIndex={paragraphIndex}
      paragraphs={paragraphs}
      renderHeading={(noticesRef) => (
        <Column gap="md">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <ActPills act={act} />
          <ReaderNotices ref={noticesRef} act={act} />
        </Column>
      )}
      appendix={<AmendmentNotes notes={amendmentNotes} />}
      footer={
        <ReaderPager
          index={scheduleIndex}
          getName={(index) => scheduleTitles[index] && formatScheduleName(scheduleTitles[index])}
          onOpen={(index) =>
            navigation.setParams({
              scheduleIndex: index,
              scheduleTitle: undefined,
              paragraphIndex: null,
            })
          }
          onOpenContents={() => openContents(actId, getScheduleKey(scheduleIndex))}
        />
      }
    />
  );
}

export function ScheduleReaderScreen(props: ScreenProps<'ScheduleReader'>): ReactElement {
  const { t } = useTranslation();
  const { actId, actTitle } = props.route.params;
  const act = useAct(actId);
  const scheduleIndex = findScheduleIndex(act.data?.scheduleTitles ?? [], props.route.params);
  const isMissing = scheduleIndex < 0;
  const schedule = useSchedule(isMissing ? undefined : act.data, scheduleIndex);
  useSavedActRefresh();

  const title = t('acts.schedules');
  if (!act.data) return <ActPlaceholder title={title} actTitle={actTitle} query={act} />;
  if (isMissing || schedule.data === null) return <MissingText act={act.data.act} />;
  if (!schedule.data) return <PlaceholderScreen title={title} query={schedule} />;
  return (
    <ScheduleReader
      {...props}
      outline={act.data}
      schedule={schedule.data}
      scheduleIndex={scheduleIndex}
    />
  );
}
