import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { useDeleteAct, useEditorAct, useSetActPublished } from '../../hooks/useEditorActs';
import type { ScreenProps } from '../../navigation/types';
import { showSuccess } from '../../stores/feedbackStore';
import { ActSummaryCard } from './acts/ActSummaryCard';
import { DeleteButton } from './acts/DeleteButton';
import { EditorSectionList } from './acts/EditorSectionList';

export function EditorActScreen({ navigation, route }: ScreenProps<'EditorAct'>): ReactElement {
  const { t } = useTranslation();
  const { actId } = route.params;
  const query = useEditorAct(actId);
  const setPublished = useSetActPublished(actId);
  const deleteAct = useDeleteAct(actId);
  if (!query.data) return <PlaceholderScreen title={t('editorActs.editTitle')} query={query} />;

  const act = query.data;
  const { published } = act;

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
            message={t('editorActs.deleteMessage')}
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
        <ActSummaryCard act={act}>
          <Pill
            tone={published ? 'success' : 'neutral'}
            label={t(published ? 'blogs.editorial.published' : 'blogs.editorial.draft')}
          />
        </ActSummaryCard>
      </EditorSectionList>
      <Footer>
        <ErrorNotice error={setPublished.error ?? deleteAct.error} />
        <Button
          needsConnection
          variant={published ? 'tonal' : 'primary'}
          label={t(published ? 'editorActs.unpublish' : 'editorActs.publish')}
          isLoading={setPublished.isPending}
          onPress={togglePublished}
        />
      </Footer>
    </Screen>
  );
}
