import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Disclosure } from '../../../components/ui/Disclosure';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { openTab } from '../../../navigation/actions';
import type { Act, ActSection } from '../../../services/acts/types';
import { quoteSection } from '../../../utils/quotations';
import { CounterpartList } from './CounterpartList';
import { AmendmentNotes, NoteList } from './NoteList';
import { QuotationButtons } from './QuotationButtons';

interface SectionAppendixProps {
  act: Act;
  section: ActSection;
  link: string;
}

function StateAmendments({
  stateAmendments,
}: Pick<ActSection, 'stateAmendments'>): ReactElement | null {
  const { t } = useTranslation();
  if (stateAmendments.length === 0) return null;
  return (
    <Disclosure title={t('acts.stateAmendments', { count: stateAmendments.length })}>
      <Notice tone="warning" message={t('acts.stateAmendmentWarning')} />
      {stateAmendments.map(({ state, text }, index) => (
        <Column key={index} gap="xs">
          <AppText role="heading" variant="label">
            {state || t('acts.unnamedState')}
          </AppText>
          <NoteList notes={text.split('\n')} />
        </Column>
      ))}
    </Disclosure>
  );
}

/** What follows a section's text. */
export function SectionAppendix({ act, section, link }: SectionAppendixProps): ReactElement {
  const { t } = useTranslation();
  const { practiceArea, source } = act;
  const areaLabel = useReferenceLabel()('practiceAreas', practiceArea);
  return (
    <Column gap="md" style={{ marginTop: SPACING.sm }}>
      <QuotationButtons quotation={quoteSection(act, section)} link={link} />
      {section.paragraphs.length > 1 && (
        <AppText variant="caption" color="textSecondary">
          {t('acts.quoteHint')}
        </AppText>
      )}
      <CounterpartList section={section} direction="old" />
      <AmendmentNotes notes={section.amendmentNotes} />
      <StateAmendments stateAmendments={section.stateAmendments} />
      {practiceArea && areaLabel ? (
        <Notice
          icon="people-outline"
          title={t('acts.advocatesFor')}
          message={areaLabel}
          onPress={() => openTab('Advocates', { area: practiceArea })}
        />
      ) : null}
      {source ? (
        <AppText variant="caption" color="textSecondary">
          {t('acts.source', { source })}
        </AppText>
      ) : null}
    </Column>
  );
}
