import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { showSaveError, useIsBlogSaved } from '../../../hooks/useBlogs';
import { showError, showSuccess } from '../../../stores/feedbackStore';
import {
  findSavedBlog,
  removeSavedBlog,
  saveBlog,
  type Blog,
  type SavedBlog,
} from '../../../stores/savedBlogStore';

export function SaveBlogButton({ blog }: { blog: Blog }): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsBlogSaved(blog.id);

  function saveCopy(removedEntry?: SavedBlog): void {
    saveBlog(blog, removedEntry).then(() => showSuccess(t('blogs.savedMessage')), showSaveError);
  }

  function removeCopy(): void {
    const entry = findSavedBlog(blog.id);
    const undoAction = { label: t('common.undo'), onPress: (): void => saveCopy(entry) };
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
      onPress={isSaved ? removeCopy : () => saveCopy()}
    />
  );
}
