import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { useDeleteAct, useEditorAct, useSetActPublished } from '../../hooks/useEditorActs';
import type { ScreenProps } from '../../navigation/types';
import { showSuccess } from '../../stores/feedbackStore';
import { ActSummaryCard } from './acts/ActSummaryCard';
import { ActWarnings } from './acts/ActWarnings';
import { DeleteButton } from './acts/DeleteButton';
import { EditorScheduleList } from './acts/EditorScheduleList';
import { EditorSectionList } from './acts/EditorSectionList';

export function EditorActScreen({ navigation, route }: ScreenProps<'EditorAct'>): ReactElement {
  const { t } = useTranslation();
  const { actId } = route.params;
  const query = useEditorAct(actId);
  const setPublished = useSetActPublished(actId);
  const deleteAct = useDeleteAct(actId);
  if (!query.data) return <PlaceholderScreen title={t('editorActs.editTitle')} query={query} />;

  const act = query.data;
  const { title, year, published, warnings, scheduleTitles } = act;

  function handleDeleted(): void {
    showSuccess(t('editorActs.deleted'));
    navigation.goBack();
  }

  function togglePublished(): void {
    setPublished.mutate(!published, {
      onSuccess: () =>
        showSuccess(t(published ? 'editorActs.unpublished' : 'editorActs.published')),
    });
  }

  return (
    <Screen>
      <TopBar
        title={t('editorActs.editTitle')}
        actions={
          <DeleteButton
            title={t('editorActs.deleteTitle')}
            message={t('editorActs.deleteMessage', { title: act.fullTitle })}
            onConfirm={() => deleteAct.mutate(undefined, { onSuccess: handleDeleted })}
          />
        }
      />
      <EditorSectionList
        act={act}
        sections={act.sections}
        isEdition={false}
        onRefresh={query.refetch}
      >
        {act.pendingEdition && (
          <Notice
            tone="pending"
            title={t('editorActs.pendingTitle')}
            message={t('editorActs.pendingMessage')}
            onPress={() => navigation.navigate('EditionPreview', { actId })}
          />
        )}
        {warnings.length > 0 && (
          <ActWarnings
            act={act}
            isEdition={false}
            warnings={warnings}
            scheduleTitles={scheduleTitles}
          />
        )}
        <ActSummaryCard act={act}>
          <Button
            isCompact
            variant="tonal"
            icon="cloud-upload-outline"
            label={t('editorActs.uploadEdition')}
            onPress={() => navigation.navigate('ActImport', { title, year: String(year) })}
          />
        </ActSummaryCard>
        <EditorScheduleList actId={actId} isEdition={false} titles={scheduleTitles} />
      </EditorSectionList>
      <Footer>
        <ErrorNotice error={setPublished.error ?? deleteAct.error} />
        <Button
          needsConnection
          variant={published ? 'tonal' : 'primary'}
          label={t(published ? 'editorActs.unpublish' : 'editorActs.publish')}
          isLoading={setPublished.isPending}
          disabled={act.sections.length === 0}
          onPress={togglePublished}
        />
      </Footer>
    </Screen>
  );
}
