import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Article } from '../../components/publishing/Article';
import { Card } from '../../components/ui/Card';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StateCard } from '../../components/ui/StateCard';
import { useAccount } from '../../hooks/useAuth';
import {
  deleteBlog,
  fetchEditorBlog,
  getBlogDraftKey,
  submitBlog,
  useEditorBlog,
} from '../../hooks/useEditorBlogs';
import { useEditorialActions } from '../../hooks/useEditorial';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { formatBlogVersion } from '../../utils/formatVersions';
import {
  blogSchema,
  parseTags,
  type BlogValues,
  type EditorBlog,
} from '../../validation/publishing';
import { BlogLinks } from '../library/blogs/BlogLinks';
import { BlogFields } from './publishing/BlogFields';
import { EditorialScreen } from './publishing/EditorialScreen';

function getInitialValues(blog: EditorBlog | undefined, editorName = ''): BlogValues {
  return {
    title: blog?.title ?? '',
    bodyMarkdown: blog?.bodyMarkdown ?? '',
    authorName: blog?.authorName ?? editorName,
    tags: blog?.tags.join(', ') ?? '',
    practiceArea: blog?.practiceArea ?? null,
    sectionLinks: blog?.sectionLinks ?? [],
    forms: blog?.forms ?? [],
    awaitingReview: blog?.awaitingReview ?? true,
    baseRevision: blog?.revision ?? 0,
  };
}

function BlogPreview({ values }: { values: BlogValues }): ReactElement {
  const { t } = useTranslation();
  if (values.bodyMarkdown.trim() === '') {
    return (
      <StateCard
        icon="eye-outline"
        title={t('blogs.editor.emptyPreviewTitle')}
        message={t('blogs.editor.emptyPreviewHint')}
      />
    );
  }
  return (
    <Card>
      <Article
        blog={{ ...values, tags: parseTags(values.tags) }}
        dateline={t('blogs.editor.preview')}
      />
      <BlogLinks blog={{ ...values, forms: values.forms.filter(({ published }) => published) }} />
    </Card>
  );
}

function BlogEditor({ blog }: { blog: EditorBlog | undefined }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<'write' | 'preview'>('write');
  const form = useValidatedForm<BlogValues>(blogSchema, getInitialValues(blog, useAccount()?.name));
  const { allowLeave, callIdempotently } = useFormDraft(form, getBlogDraftKey(blog?.id));
  const revision = useWatch({ control: form.control, name: 'baseRevision' });
  const actions = useEditorialActions({
    form,
    allowLeave,
    callIdempotently,
    item: blog && { ...blog, revision },
    refetchItem: ({ id }) => fetchEditorBlog(id),
    convertItem: getInitialValues,
    formatVersion: formatBlogVersion,
    submitItem: submitBlog,
    deleteItem: deleteBlog,
    deleteTitle: t('blogs.editor.deleteTitle'),
    onInvalid: () => setView('write'),
  });

  return (
    <EditorialScreen
      title={t(blog ? 'blogs.editor.editTitle' : 'blogs.editor.newTitle')}
      isNew={!blog}
      actions={actions}
    >
      <ScrollBody>
        <SegmentedControl
          label={t('blogs.editor.view')}
          options={[
            { id: 'write', icon: 'create-outline', label: t('blogs.editor.write') },
            { id: 'preview', icon: 'eye-outline', label: t('blogs.editor.preview') },
          ]}
          value={view}
          onChange={setView}
        />
        {view === 'write' ? <BlogFields form={form} /> : <BlogPreview values={form.getValues()} />}
      </ScrollBody>
    </EditorialScreen>
  );
}

export function EditorBlogScreen({ route }: ScreenProps<'EditorBlog'>): ReactElement {
  const { t } = useTranslation();
  const query = useEditorBlog(route.params?.blogId);
  if (route.params && !query.data)
    return <PlaceholderScreen title={t('blogs.editor.editTitle')} query={query} />;
  return <BlogEditor blog={query.data} />;
}
