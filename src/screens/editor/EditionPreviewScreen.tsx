import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Row } from '../../components/ui/Stack';
import {
  useDiscardEdition,
  useEditionPreview,
  usePublishEdition,
  type EditionPreview,
} from '../../hooks/useActEditions';
import type { ScreenProps } from '../../navigation/types';
import { askConfirmation, showSuccess } from '../../stores/feedbackStore';
import { ActSummaryCard } from './acts/ActSummaryCard';
import { ActWarnings } from './acts/ActWarnings';
import { EditorScheduleList } from './acts/EditorScheduleList';
import { EditorSectionList } from './acts/EditorSectionList';

const CHANGE_FILTERS = ['all', 'added', 'changed', 'removed'] as const;

function EditionFooter({ preview }: { preview: EditionPreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publish = usePublishEdition(preview);
  const discard = useDiscardEdition(preview.actId);

  function closePreview(successText: string): void {
    showSuccess(successText);
    navigation.goBack();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('editorActs.discardTitle'),
      message: t('editorActs.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      discard.mutate(undefined, { onSuccess: () => closePreview(t('editorActs.discarded')) });
  }

  async function confirmPublish(): Promise<void> {
    const warnings = preview.warnings.filter(({ needsConfirmation }) => needsConfirmation);
    const isConfirmed =
      warnings.length === 0 ||
      (await askConfirmation({
        title: t('editorActs.confirmPublishTitle'),
        message: warnings.map(({ message }) => message).join('\n\n'),
        confirmLabel: t('editorActs.publish'),
        isDestructive: true,
      }));
    if (isConfirmed)
      publish.mutate(undefined, { onSuccess: () => closePreview(t('editorActs.published')) });
  }

  return (
    <Footer>
      <ErrorNotice error={publish.error ?? discard.error} />
      <Row wrap>
        <Button
          fill
          needsConnection
          variant="dangerTonal"
          label={t('common.discard')}
          isLoading={discard.isPending}
          disabled={publish.isPending}
          onPress={confirmDiscard}
        />
        <Button
          fill
          needsConnection
          label={t('editorActs.publish')}
          isLoading={publish.isPending}
          disabled={discard.isPending}
          onPress={confirmPublish}
        />
      </Row>
    </Footer>
  );
}

export function EditionPreviewScreen({
  navigation,
  route,
}: ScreenProps<'EditionPreview'>): ReactElement {
  const { t } = useTranslation();
  const [changeFilter, setChangeFilter] = useState<(typeof CHANGE_FILTERS)[number]>('all');
  const query = useEditionPreview(route.params.actId);
  if (!query.data) return <PlaceholderScreen title={t('editorActs.previewTitle')} query={query} />;

  const preview = query.data;
  const { actId, asOfDate, source, counts, isFirstEdition } = preview;
  const edition = { asOfDate, source };
  const act = {
    ...preview.act,
    ...edition,
    sectionCount: preview.sections.length - counts.removed,
  };
  // In a first edition every section is added, which is not worth a pill on each.
  const sections = isFirstEdition
    ? preview.sections.map((section) => ({ ...section, change: undefined }))
    : preview.sections.filter(({ change }) => changeFilter === 'all' || change === changeFilter);
  const filterOptions = CHANGE_FILTERS.map((id) => ({
    id,
    label:
      id === 'all' ? t('editorActs.allChanges') : `${t(`editorActs.changes.${id}`)} ${counts[id]}`,
  }));

  return (
    <Screen>
      <TopBar title={t('editorActs.previewTitle')} subtitle={preview.fileName} />
      <EditorSectionList isEdition act={act} sections={sections} onRefresh={query.refetch}>
        <ActWarnings
          isEdition
          act={act}
          warnings={preview.warnings}
          scheduleTitles={preview.scheduleTitles}
          noticeHints={preview.noticeHints}
        />
        {source !== null && (
          <Notice
            tone="info"
            title={t('editorActs.sourceTitle', { source })}
            message={t('editorActs.sourceMessage')}
            onPress={() => navigation.navigate('ActDetails', { actId, edition })}
          />
        )}
        <ActSummaryCard act={act} edition={edition}>
          {!isFirstEdition && (
            <Button
              variant="text"
              label={t('editorActs.editCurrentText')}
              onPress={() => navigation.popTo('EditorAct', { actId })}
            />
          )}
        </ActSummaryCard>
        <EditorScheduleList isEdition actId={actId} titles={preview.scheduleTitles} />
        {!isFirstEdition && (
          <>
            <Notice message={t('editorActs.currentStaysPublished')} />
            <SegmentedControl
              label={t('editorActs.changeFilter')}
              options={filterOptions}
              value={changeFilter}
              onChange={setChangeFilter}
            />
          </>
        )}
      </EditorSectionList>
      <EditionFooter preview={preview} />
    </Screen>
  );
}
