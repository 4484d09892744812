import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { SPACING } from '../../constants/theme';
import { buildDeepLink } from '../../navigation/deepLinks';
import type { Blog } from '../../stores/savedBlogStore';
import { splitByRanges } from '../../utils/textRanges';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { MARKDOWN_RULES } from './markdownRules';

// The library's default enables the typographer, which would print the clause "(c)" as "©".
const markdownParser = MarkdownIt({ typographer: false, linkify: true });
// Only an address with its scheme becomes a link: a missing space in "notice.In" must not make one.
markdownParser.linkify.set({ fuzzyLink: false });

interface ArticleProps {
  blog: Pick<
    Blog,
    'title' | 'authorName' | 'tags' | 'bodyMarkdown' | 'sectionMentions' | 'awaitingReview'
  >;
  /** The line under the author's name. */
  dateline: string;
  /** Shown between the byline and the body. */
  children?: ReactNode;
}

function linkSectionMentions({ bodyMarkdown, sectionMentions = [] }: ArticleProps['blog']): string {
  return splitByRanges(bodyMarkdown, sectionMentions)
    .map(({ text, range }) => {
      if (!range) return text;
      const params = { actId: range.actId, sectionId: range.sectionId };
      return `[${text}](${buildDeepLink({ name: 'SectionReader', params })})`;
    })
    .join('');
}

/** A blog as readers see it. The editor's preview renders the same component. */
export function Article({ blog, dateline, children }: ArticleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.article}>
      {blog.tags.length > 0 && (
        <Row wrap>
          {blog.tags.map((tag) => (
            <Pill key={tag} label={tag} />
          ))}
        </Row>
      )}
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
        {blog.title}
      </AppText>
      <Row gap="md">
        <Avatar name={blog.authorName} size={42} />
        <Column fill>
          <AppText variant="label">{blog.authorName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {dateline}
          </AppText>
        </Column>
      </Row>
      {children}
      {blog.awaitingReview && (
        <Notice
          tone="warning"
          title={t('blogs.awaitingReview')}
          message={t('blogs.awaitingReviewHint')}
        />
      )}
      <Markdown markdownit={markdownParser} rules={MARKDOWN_RULES}>
        {linkSectionMentions(blog)}
      </Markdown>
    </Column>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
