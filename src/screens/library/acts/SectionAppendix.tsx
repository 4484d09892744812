import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Disclosure } from '../../../components/ui/Disclosure';
import { Notice } from '../../../components/ui/Notice';
import { Column, Row } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { openTab } from '../../../navigation/actions';
import { buildDeepLink } from '../../../navigation/deepLinks';
import type { Act, ActSection } from '../../../services/acts/types';
import { getServices } from '../../../services/registry';
import { showError, showSuccess } from '../../../stores/feedbackStore';
import { CounterpartList } from './CounterpartList';
import { AmendmentNotes, NoteList } from './NoteList';

interface SectionAppendixProps {
  act: Act;
  section: ActSection;
}

function QuotationButtons({ act, section }: SectionAppendixProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = getServices();
  const { number, notice } = section;
  const link = buildDeepLink({
    name: 'SectionReader',
    params: { actId: act.id, sectionId: section.id },
  });
  // A quotation carries the repeal and the notice, so that it cannot pass for law in force.
  const quotation = [
    `${t(`acts.unit.${act.unitName}`, { number })}, ${act.fullTitle}: ${section.heading}`,
    act.status === 'repealed' && t('acts.repealedTitle'),
    notice && `${t(`acts.notices.${notice.kind}`)}: ${notice.text}`,
    section.text,
  ]
    .filter(Boolean)
    .join('\n\n');

  return (
    <Row wrap>
      <Button
        fill
        isCompact
        variant="tonal"
        icon="copy-outline"
        label={t('acts.copy')}
        onPress={() =>
          sharing.copyText(quotation).then(() => showSuccess(t('acts.copied')), showError)
        }
      />
      <Button
        fill
        isCompact
        variant="tonal"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(`${quotation}\n\n${link}`).catch(showError)}
      />
    </Row>
  );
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
export function SectionAppendix({ act, section }: SectionAppendixProps): ReactElement {
  const { t } = useTranslation();
  const { practiceArea, source } = act;
  const areaLabel = useReferenceLabel()('practiceAreas', practiceArea);
  return (
    <Column gap="md" style={{ marginTop: SPACING.sm }}>
      <QuotationButtons act={act} section={section} />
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
