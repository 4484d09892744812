import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { Blog } from '../../../stores/savedBlogStore';
import { describeSectionLink, formatActTitle, type SectionLink } from '../../../utils/sectionLinks';

/** Groups the numbers of the sections that are not in the library under their act's title. */
function groupUnresolvedLinks(links: SectionLink[]): [string, string[]][] {
  const numbersByTitle = new Map<string, string[]>();
  for (const link of links.filter(({ section }) => !section)) {
    const title = formatActTitle(link);
    numbersByTitle.set(title, [...(numbersByTitle.get(title) ?? []), link.sectionNumber]);
  }
  return [...numbersByTitle];
}

/** The forms and sections that an editor has linked to a blog. */
export function BlogLinks({ blog }: { blog: Blog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  function renderResolvedLink(link: SectionLink): ReactElement | null {
    if (!link.section) return null;
    const { id: sectionId, actId } = link.section;
    return (
      <ListRow
        key={sectionId}
        icon="library-outline"
        {...describeSectionLink(link)}
        onPress={() => navigation.navigate('SectionReader', { actId, sectionId })}
      />
    );
  }

  return (
    <>
      {blog.forms.length > 0 && (
        <>
          <SectionTitle title={t('blogs.linkedForms')} />
          <RowGroup style={styles.group}>
            {blog.forms.map((form) => (
              <FormRow key={form.id} form={form} />
            ))}
          </RowGroup>
        </>
      )}
      {blog.sectionLinks.length > 0 && (
        <>
          <SectionTitle title={t('blogs.linkedSections')} />
          <RowGroup style={styles.group}>
            {blog.sectionLinks.map(renderResolvedLink)}
            {groupUnresolvedLinks(blog.sectionLinks).map(([title, numbers]) => (
              <ListRow
                key={title}
                icon="library-outline"
                tone="neutral"
                title={title}
                subtitle={`${t('blogs.sectionNumbers', { count: numbers.length, numbers: numbers.join(', ') })} · ${t('acts.notInLibrary')}`}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

// The reader's background is the colour of a card, so an outline takes the place of the shadow.
const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderWidth: 1, borderColor: colors.divider, boxShadow: [] },
}));
