import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { ActPills } from '../../../components/acts/ActPills';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import type { Act, ActSection } from '../../../services/acts/types';
import type { Chapter } from '../../../utils/actContents';
import { CorrectSectionButton } from '../../editor/acts/CorrectSectionButton';
import { ClassificationList } from './ClassificationList';
import { CounterpartList } from './CounterpartList';
import { ReaderNotices } from './ReaderNotices';

interface SectionHeadingProps {
  act: Act;
  chapter: Chapter | undefined;
  section: ActSection;
  noticesRef: Ref<View>;
}

export function SectionHeading({
  act,
  chapter,
  section,
  noticesRef,
}: SectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const context = [chapter?.label, chapter?.title, section.subheading].filter(Boolean).join(' · ');
  return (
    <Column gap="md">
      {context ? (
        <AppText variant="tag" color="textSecondary" style={{ textTransform: 'uppercase' }}>
          {context}
        </AppText>
      ) : null}
      <Row>
        <Column fill>
          <AppText variant="label" color="primary">
            {t(`acts.unit.${act.unitName}`, { number: section.number })}
          </AppText>
          <AppText role="heading" variant="title">
            {section.heading}
          </AppText>
        </Column>
        <CorrectSectionButton actId={act.id} sectionId={section.id} unitName={act.unitName} />
      </Row>
      <ActPills act={act} section={section} />
      <ReaderNotices ref={noticesRef} act={act} notice={section.notice} />
      {/* A reader of a repealed section needs today's law before the old text. */}
      <CounterpartList section={section} direction="new" />
      <ClassificationList classifications={section.classifications} />
    </Column>
  );
}
