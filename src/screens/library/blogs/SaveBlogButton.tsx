import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useIsBlogSaved } from '../../../hooks/useBlogs';
import { showError, showSnackbar, showSuccess } from '../../../stores/feedbackStore';
import { removeSavedBlog, saveBlog, type Blog } from '../../../stores/savedBlogStore';

export function showSaveError(): void {
  showSnackbar({ kind: 'error', text: t('blogs.saveFailed') });
}

export function SaveBlogButton({ blog }: { blog: Blog }): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsBlogSaved(blog.id);

  function saveCopy(): void {
    saveBlog(blog).then(() => showSuccess(t('blogs.savedMessage')), showSaveError);
  }

  function removeCopy(): void {
    const undoAction = { label: t('common.undo'), onPress: saveCopy };
    removeSavedBlog(blog.id).then(
      () => showSuccess(t('forms.downloads.removed'), undoAction),
      showError,
    );
  }

  return (
    <Button
      isCompact
      variant="tonal"
      icon={isSaved ? 'checkmark-circle' : 'cloud-download-outline'}
      label={t(isSaved ? 'blogs.savedOnPhone' : 'blogs.saveForOffline')}
      accessibilityLabel={isSaved ? `${t('blogs.savedOnPhone')}, ${t('common.remove')}` : undefined}
      onPress={isSaved ? removeCopy : saveCopy}
    />
  );
}
