import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlogSaved } from '../../hooks/useBlogs';
import type { BlogSummary } from '../../stores/savedBlogStore';
import { formatDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { BlogTile } from './BlogTile';

export const BlogCard = memo(function BlogCard({ blog }: { blog: BlogSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useIsBlogSaved(blog.id);
  const byline = `${blog.authorName} · ${formatDate(blog.publishedAt ?? blog.updatedAt)}`;

  return (
    <PressableCard
      label={[blog.title, byline, ...blog.tags, ...(isSaved ? [t('blogs.saved')] : [])].join(', ')}
      onPress={() => navigation.navigate('BlogReader', { blogId: blog.id })}
    >
      <Row gap="md">
        <BlogTile practiceArea={blog.practiceArea} />
        <Column fill>
          <AppText variant="heading">{blog.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {byline}
          </AppText>
        </Column>
      </Row>
      <AppText color="textSecondary" numberOfLines={2}>
        {blog.excerpt}
      </AppText>
      <Row wrap>
        {blog.tags.map((tag) => (
          <Pill key={tag} label={tag} />
        ))}
        <Pill
          tone="neutral"
          icon="time-outline"
          label={t('blogs.minutes', { count: blog.readingMinutes })}
        />
        {isSaved && <Pill tone="success" icon="cloud-done-outline" label={t('blogs.saved')} />}
      </Row>
    </PressableCard>
  );
});
