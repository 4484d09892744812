import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '../../../components/ui/Disclosure';
import { Notice } from '../../../components/ui/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { EditionPreview } from '../../../hooks/useActEditions';
import type { EditorSection } from '../../../hooks/useEditorSections';

const VISIBLE_WARNING_COUNT = 5;

/** The parser's warnings, then the footnotes that suggest a notice. */
export function EditionWarnings({ preview }: { preview: EditionPreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSection(sectionId: string, suggestedNotice?: EditorSection['notice']): void {
    navigation.navigate('EditorSection', {
      actId: preview.actId,
      sectionId,
      isEdition: true,
      suggestedNotice,
    });
  }

  const warnings = preview.warnings.map(({ message, sectionId }, index) => (
    <Notice
      key={`warning-${index}`}
      tone="warning"
      message={message}
      onPress={sectionId ? (): void => openSection(sectionId) : undefined}
    />
  ));
  const hints = preview.noticeHints
    .filter(({ hasNotice }) => !hasNotice)
    .map(({ sectionId, sectionNumber, kind, note }, index) => (
      <Notice
        key={`hint-${index}`}
        tone="info"
        title={t('editorActs.noticeHint', {
          section: t(`acts.unit.${preview.act.unitName}`, { number: sectionNumber }),
          kind: t(`acts.notices.${kind}`),
        })}
        message={note}
        onPress={() => openSection(sectionId, { kind, text: note })}
      />
    ));
  const notices = [...warnings, ...hints];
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
