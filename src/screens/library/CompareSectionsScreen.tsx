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
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { useAct, useSection } from '../../hooks/useActs';
import { useReadingStyle } from '../../hooks/useReadingStyle';
import type { ScreenProps } from '../../navigation/types';
import type { Act, ActSection } from '../../services/acts/types';
import { findWordDifferences } from '../../utils/findWordDifferences';
import { selectCounterpartText, type ProvisionText } from '../../utils/selectCounterpartText';
import type { TextRange } from '../../utils/textRanges';
import { ActPlaceholder } from './acts/ActPlaceholder';
import { MissingText } from './acts/MissingText';

interface Side {
  act: Act;
  section: ActSection;
}

interface SideCardProps extends Side, ProvisionText {
  side: 'old' | 'new';
  differences?: TextRange[];
}

function SideCard({
  side,
  act,
  section,
  provision,
  text,
  otherCitations,
  differences = [],
}: SideCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <SectionTitle
          title={t(`acts.unit.${act.unitName}`, { number: provision })}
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
      {otherCitations.length > 0 && (
        <Notice
          tone="info"
          icon="swap-horizontal"
          message={t('acts.otherCounterparts', { citations: otherCitations.join(', ') })}
        />
      )}
      <HighlightedText
        variant="reading"
        style={useReadingStyle()}
        text={text}
        ranges={differences}
      />
    </Card>
  );
}

function Comparison({ oldSide, newSide }: { oldSide: Side; newSide: Side }): ReactElement {
  const { t } = useTranslation();
  const oldPart = selectCounterpartText(oldSide.section, newSide.section);
  const newPart = selectCounterpartText(newSide.section, oldSide.section);
  const differences = useMemo(
    () => findWordDifferences(oldPart.text, newPart.text),
    [oldPart.text, newPart.text],
  );
  return (
    <Screen>
      <TopBar
        title={t('acts.compare')}
        subtitle={t(differences ? 'acts.compareHint' : 'acts.tooDifferent')}
      />
      <ScrollBody>
        <SideCard side="old" {...oldSide} {...oldPart} differences={differences?.old} />
        <SideCard side="new" {...newSide} {...newPart} differences={differences?.new} />
      </ScrollBody>
    </Screen>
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

  if (!oldAct.data)
    return (
      <ActPlaceholder title={t('acts.compare')} actTitle={params.old.actTitle} query={oldAct} />
    );
  if (!newAct.data)
    return (
      <ActPlaceholder title={t('acts.compare')} actTitle={params.new.actTitle} query={newAct} />
    );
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
    <Comparison
      oldSide={{ act: oldAct.data.act, section: oldSection.data }}
      newSide={{ act: newAct.data.act, section: newSection.data }}
    />
  );
}
