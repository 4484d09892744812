import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SavedActsSection } from '../../components/acts/SavedActsSection';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { FileTypeTile, getFormLabel } from '../../components/publishing/FileTypeTile';
import { RemovableRow } from '../../components/publishing/RemovableRow';
import { confirmRemoval, SavedItemGroup } from '../../components/publishing/SavedItemGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SPACING } from '../../constants/theme';
import { useSavedBlogs } from '../../hooks/useBlogs';
import {
  openDownload,
  useDownload,
  useDownloads,
  useWithdrawnFormCheck,
} from '../../hooks/useForms';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { removeDownload } from '../../stores/formDownloadStore';
import { removeSavedBlog } from '../../stores/savedBlogStore';
import { formatDate } from '../../utils/formatDate';
import { formatFileSize } from '../../utils/formatFileSize';

function DownloadRow({ formId }: { formId: string }): ReactElement | null {
  const { t } = useTranslation();
  const download = useDownload(formId);
  if (!download) return null;
  const { form, downloadedAt } = download;
  const isWithdrawn = download.withdrawalCheckedAt !== undefined;
  return (
    <View style={isWithdrawn && styles.withdrawnRow}>
      <RemovableRow
        leading={<FileTypeTile fileType={form.fileType} />}
        title={form.title}
        name={getFormLabel(form)}
        subtitle={`${formatFileSize(form.sizeBytes)} · ${formatDate(downloadedAt)}`}
        onPress={() => openDownload(formId)}
        onRemove={() => confirmRemoval(form.title, () => removeDownload(formId))}
      />
      {isWithdrawn && (
        <Notice tone="warning" title={t('forms.withdrawn')} message={t('forms.withdrawnHint')} />
      )}
    </View>
  );
}

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const savedBlogs = useSavedBlogs();
  useWithdrawnFormCheck();

  return (
    <Screen>
      <TopBar title={t('forms.downloads.title')} subtitle={t('forms.onThisPhone')} />
      <ScrollBody>
        <SavedActsSection />
        <SavedItemGroup
          title={t('common.tabs.Forms')}
          itemSizes={downloads.map(({ form }) => form.sizeBytes)}
          emptyRow={
            <ListRow
              icon="document-text-outline"
              tone="neutral"
              title={t('forms.downloads.noForms')}
              subtitle={t('forms.downloads.noFormsHint')}
              onPress={() => openTab('Forms')}
            />
          }
        >
          {downloads.map(({ formId }) => (
            <DownloadRow key={formId} formId={formId} />
          ))}
        </SavedItemGroup>
        <SavedItemGroup
          title={t('forms.downloads.articles')}
          itemSizes={savedBlogs.map(({ sizeBytes }) => sizeBytes)}
          emptyRow={
            <ListRow
              icon="newspaper-outline"
              tone="neutral"
              title={t('forms.downloads.noArticles')}
              subtitle={t('forms.downloads.noArticlesHint')}
              onPress={() => openTab('Blogs')}
            />
          }
        >
          {savedBlogs.map(({ summary: { id, title, authorName }, sizeBytes }) => (
            <RemovableRow
              key={id}
              icon="newspaper-outline"
              title={title}
              subtitle={`${formatFileSize(sizeBytes)} · ${authorName}`}
              onPress={() => navigation.navigate('BlogReader', { blogId: id })}
              onRemove={() => confirmRemoval(title, () => removeSavedBlog(id))}
            />
          ))}
        </SavedItemGroup>
        <Notice icon="cloud-done-outline" message={t('forms.downloads.explanation')} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ withdrawnRow: { paddingBottom: SPACING.md } });
