import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useIsActSaved } from '../../../hooks/useActs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { Blog } from '../../../stores/savedBlogStore';
import { groupFormFiles } from '../../../utils/groupFormFiles';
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

interface SectionLinkRowProps {
  link: SectionLink;
  section: { id: string; actId: string };
}

function SectionLinkRow({ link, section: { id, actId } }: SectionLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canOpen = useIsActSaved(actId) || isOnline;
  const { title, subtitle } = describeSectionLink(link);
  return (
    <ListRow
      icon="library-outline"
      title={title}
      subtitle={canOpen ? subtitle : `${subtitle} · ${t('acts.needsConnection')}`}
      disabled={!canOpen}
      onPress={() => navigation.navigate('SectionReader', { actId, sectionId: id })}
    />
  );
}

/** The forms and sections that an editor has linked to a blog. */
export function BlogLinks({ blog }: { blog: Pick<Blog, 'forms' | 'sectionLinks'> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      {blog.forms.length > 0 && (
        <>
          <SectionTitle title={t('blogs.linkedForms')} />
          <RowGroup style={styles.group}>
            {groupFormFiles(blog.forms).map((files) => (
              <FormRow key={files[0].id} files={files} />
            ))}
          </RowGroup>
        </>
      )}
      {blog.sectionLinks.length > 0 && (
        <>
          <SectionTitle title={t('blogs.linkedSections')} />
          <RowGroup style={styles.group}>
            {blog.sectionLinks.map(
              (link) =>
                link.section && (
                  <SectionLinkRow key={link.section.id} link={link} section={link.section} />
                ),
            )}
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
