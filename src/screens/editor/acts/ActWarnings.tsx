import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '../../../components/ui/Disclosure';
import { Notice } from '../../../components/ui/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { EditionPreview } from '../../../hooks/useActEditions';
import type { EditorAct, EditorActSummary } from '../../../hooks/useEditorActs';
import type { EditorSection } from '../../../hooks/useEditorSections';

const VISIBLE_WARNING_COUNT = 5;

type ActWarning = EditorAct['warnings'][number];

interface ActWarningsProps {
  act: EditorActSummary;
  isEdition: boolean;
  warnings: ActWarning[];
  scheduleTitles: string[];
  noticeHints?: EditionPreview['noticeHints'];
}

/** The warnings about an act or its pending edition, then the footnotes that suggest a notice. */
export function ActWarnings({
  act,
  isEdition,
  warnings,
  scheduleTitles,
  noticeHints = [],
}: ActWarningsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: actId, unitName } = act;
  const target = { actId, isEdition };

  function openSection(sectionId: string, suggestedNotice?: EditorSection['notice']): void {
    navigation.navigate('EditorSection', { ...target, unitName, sectionId, suggestedNotice });
  }

  function getPressHandler({
    code,
    sectionId,
    sectionNumber,
    scheduleIndex,
    removedScheduleIndex: copiedIndex,
  }: ActWarning): (() => void) | undefined {
    if (sectionId) return () => openSection(sectionId);
    if (scheduleIndex !== undefined)
      return () => navigation.navigate('EditorSchedule', { ...target, scheduleIndex });
    if (copiedIndex !== undefined)
      return () => navigation.navigate('NewSchedule', { ...target, scheduleTitles, copiedIndex });
    if (code !== 'missing_section' || !sectionNumber) return undefined;
    return () =>
      navigation.navigate('EditorSection', { ...target, unitName, suggestedNumber: sectionNumber });
  }

  const warningNotices = warnings.map((warning, index) => (
    <Notice
      key={`warning-${index}`}
      tone="warning"
      message={warning.message}
      onPress={getPressHandler(warning)}
    />
  ));
  const hints = noticeHints
    .filter(({ hasNotice }) => !hasNotice)
    .map(({ sectionId, sectionNumber, kind, note }, index) => (
      <Notice
        key={`hint-${index}`}
        tone="info"
        title={t('editorActs.noticeHint', {
          section: t(`acts.unit.${unitName}`, { number: sectionNumber }),
          kind: t(`acts.notices.${kind}`),
        })}
        message={note}
        onPress={() => openSection(sectionId, { kind, text: note })}
      />
    ));
  const notices = [...warningNotices, ...hints];
  if (notices.length === 0) return <Notice tone="success" message={t('editorActs.noWarnings')} />;

  const collapsedNotices = notices.slice(VISIBLE_WARNING_COUNT);
  return (
    <>
      <SectionTitle title={t('editorActs.warningsTitle', { count: notices.length })} />
      {notices.slice(0, VISIBLE_WARNING_COUNT)}
      {collapsedNotices.length > 0 && (
        <Disclosure title={t('editorActs.moreWarnings', { count: collapsedNotices.length })}>
          {collapsedNotices}
        </Disclosure>
      )}
    </>
  );
}
