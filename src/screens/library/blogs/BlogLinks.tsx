import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '../../../components/publishing/FormRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { Blog } from '../../../stores/savedBlogStore';
import {
  describeSectionLink,
  getSectionLinkKey,
  type SectionLink,
} from '../../../utils/sectionLinks';

function SectionLinkRow({ link }: { link: SectionLink }): ReactElement {
  const navigation = useNavigation();
  const { section } = link;
  if (!section)
    return <ListRow icon="library-outline" tone="neutral" {...describeSectionLink(link)} />;
  return (
    <ListRow
      icon="library-outline"
      {...describeSectionLink(link)}
      onPress={() =>
        navigation.navigate('SectionReader', { actId: section.actId, sectionId: section.id })
      }
    />
  );
}

/** The forms and sections that an editor has linked to a blog. */
export function BlogLinks({ blog }: { blog: Blog }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
            {blog.sectionLinks.map((link) => (
              <SectionLinkRow key={getSectionLinkKey(link)} link={link} />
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
