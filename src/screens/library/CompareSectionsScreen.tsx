import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '../../components/acts/HighlightedText';
import { SectionNotice } from '../../components/acts/SectionNotice';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { useAct, useSection } from '../../hooks/useActs';
import { useReadingStyle } from '../../hooks/useReadingStyle';
import type { ScreenProps } from '../../navigation/types';
import type { Act, ActSection } from '../../services/acts/types';
import { findWordDifferences } from '../../utils/findWordDifferences';
import type { TextRange } from '../../utils/textRanges';
import { MissingText } from './acts/MissingText';

interface SideCardProps {
  side: 'old' | 'new';
  act: Act;
  section: ActSection;
  differences?: TextRange[];
}

function SideCard({ side, act, section, differences = [] }: SideCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <SectionTitle
          title={t(`acts.unit.${act.unitName}`, { number: section.number })}
          trailing={
            <Pill tone={side === 'old' ? 'warning' : 'success'} label={t(`acts.sides.${side}`)} />
          }
        />
        <AppText variant="caption" color="textSecondary">
          {act.fullTitle}
        </AppText>
      </Column>
      <AppText variant="subheading">{section.heading}</AppText>
      <SectionNotice notice={section.notice} />
      <HighlightedText
        variant="reading"
        style={useReadingStyle()}
        text={section.text}
        ranges={differences}
      />
    </Card>
  );
}

export function CompareSectionsScreen({
  route: { params },
}: ScreenProps<'CompareSections'>): ReactElement {
  const { t } = useTranslation();
  const oldAct = useAct(params.old.actId);
  const newAct = useAct(params.new.actId);
  const oldSection = useSection(oldAct.data, params.old.sectionId);
  const newSection = useSection(newAct.data, params.new.sectionId);
  const oldText = oldSection.data?.text;
  const newText = newSection.data?.text;
  const differences = useMemo(
    () => (oldText && newText ? findWordDifferences(oldText, newText) : null),
    [oldText, newText],
  );

  if (!oldAct.data || !newAct.data)
    return <PlaceholderScreen title={t('acts.compare')} query={oldAct.data ? newAct : oldAct} />;
  if (oldSection.data === null) return <MissingText act={oldAct.data.act} />;
  if (newSection.data === null) return <MissingText act={newAct.data.act} />;
  if (!oldSection.data || !newSection.data)
    return (
      <PlaceholderScreen
        title={t('acts.compare')}
        query={oldSection.data ? newSection : oldSection}
      />
    );

  return (
    <Screen>
      <TopBar
        title={t('acts.compare')}
        subtitle={t(differences ? 'acts.compareHint' : 'acts.tooDifferent')}
      />
      <ScrollBody>
        <SideCard
          side="old"
          act={oldAct.data.act}
          section={oldSection.data}
          differences={differences?.old}
        />
        <SideCard
          side="new"
          act={newAct.data.act}
          section={newSection.data}
          differences={differences?.new}
        />
      </ScrollBody>
    </Screen>
  );
}
