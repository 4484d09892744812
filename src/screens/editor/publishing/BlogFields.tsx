import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/TextField';
import type { BlogValues } from '../../../validation/publishing';
import { BlogLinkFields } from './BlogLinkFields';
import { ReviewSwitch } from './ReviewSwitch';

export function BlogFields({ form }: { form: UseFormReturn<BlogValues> }): ReactElement {
  const { t } = useTranslation();
  const { value: awaitingReview, onChange: setAwaitingReview } = useController({
    control: form.control,
    name: 'awaitingReview',
  }).field;
  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="title"
          nextField="bodyMarkdown"
          multiline
          contentStyle={styles.title}
          label={t('blogs.editorial.title')}
        />
        <FormTextField
          form={form}
          name="bodyMarkdown"
          isLongText
          label={t('blogs.editor.body')}
          hint={t('blogs.editor.bodyHint')}
        />
        <FormTextField
          form={form}
          name="authorName"
          nextField="tags"
          kind="name"
          label={t('blogs.editor.author')}
        />
        <FormTextField
          form={form}
          name="tags"
          label={t('blogs.editor.tags')}
          hint={t('blogs.editor.tagsHint')}
          returnKeyType="done"
        />
      </Card>
      <BlogLinkFields control={form.control} />
      <ReviewSwitch value={awaitingReview} onChange={setAwaitingReview} />
    </>
  );
}

const styles = StyleSheet.create({ title: { minHeight: 76 } });
