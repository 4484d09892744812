import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SectionHit } from '../../hooks/useLibrarySearch';
import { formatSchedulePart } from '../../utils/formatCitation';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { HighlightedText } from './HighlightedText';
import { SectionNoticePill } from './SectionNotice';

type PassageFields =
  'actTitle' | 'actStatus' | 'provision' | 'heading' | 'snippet' | 'headingHighlights';
type SectionFields = 'unitName' | 'snippetHighlights' | 'notice' | 'mappedFrom';

interface PassageCardProps
  extends Pick<SectionHit, PassageFields>, Partial<Pick<SectionHit, SectionFields>> {
  scheduleTitle?: string;
  /** True if `snippet` is the answer itself, so it is announced and never truncated. */
  isClassification?: boolean;
  onPress: () => void;
}

/** A search result in an act. With a `scheduleTitle`, `provision` is a rule or article of that. */
export function PassageCard({
  unitName = 'section',
  scheduleTitle,
  mappedFrom,
  isClassification = false,
  onPress,
  ...passage
}: PassageCardProps): ReactElement {
  const { t } = useTranslation();
  const provisionLabel = scheduleTitle
    ? formatSchedulePart(passage.actTitle, scheduleTitle, passage.provision)
    : t(`acts.unit.${unitName}`, { number: passage.provision });
  const unitLabel = passage.provision ? provisionLabel : t('acts.schedules');
  const repealLabel = passage.actStatus === 'repealed' && t('acts.status.repealed');
  const noticeLabel = passage.notice && t(`acts.notices.${passage.notice.kind}`);
  const answer = isClassification && passage.snippet;
  const label = [unitLabel, passage.actTitle, passage.heading, repealLabel, noticeLabel, answer]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableCard label={label} onPress={onPress}>
      <Column gap="xs">
        <Row wrap>
          <AppText variant="label" color="primary">
            {unitLabel}
          </AppText>
          {mappedFrom ? (
            <Pill
              tone="info"
              icon="swap-horizontal"
              label={t('acts.mappedFrom', { citation: mappedFrom })}
            />
          ) : null}
          {repealLabel ? <Pill tone="warning" label={repealLabel} /> : null}
          <SectionNoticePill notice={passage.notice ?? null} />
        </Row>
        <HighlightedText
          variant="subheading"
          numberOfLines={4}
          text={passage.heading}
          ranges={passage.headingHighlights}
        />
        <HighlightedText
          variant="caption"
          color="textSecondary"
          numberOfLines={isClassification ? undefined : 4}
          text={passage.snippet}
          ranges={passage.snippetHighlights ?? []}
        />
        <AppText variant="tag" color="textSecondary">
          {passage.actTitle}
        </AppText>
      </Column>
    </PressableCard>
  );
}
