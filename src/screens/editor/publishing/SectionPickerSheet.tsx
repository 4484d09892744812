import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryPlaceholder } from '../../../components/ui/QueryPlaceholder';
import { SearchField } from '../../../components/ui/SearchField';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { useSectionLinkSearch } from '../../../hooks/useEditorBlogs';
import {
  describeSectionLink,
  getSectionLinkKey,
  type SectionLink,
} from '../../../utils/sectionLinks';

interface SectionPickerSheetProps {
  onPick: (link: SectionLink) => void;
  onClose: () => void;
}

function SectionResults({
  searchText,
  onPick,
}: { searchText: string } & Pick<SectionPickerSheetProps, 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const query = useSectionLinkSearch(searchText);
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0)
    return <AppText color="textSecondary">{t('common.noOptions')}</AppText>;
  return (
    <Column>
      {query.data.map((link) => (
        <ListRow
          key={getSectionLinkKey(link)}
          {...describeSectionLink(link)}
          actionIcon="add"
          onPress={() => onPick(link)}
        />
      ))}
    </Column>
  );
}

export function SectionPickerSheet({ onPick, onClose }: SectionPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      isTall
      title={t('blogs.editor.addSection')}
      onClose={onClose}
      header={
        <SearchField
          needsConnection
          variant="inset"
          placeholder={t('blogs.editor.searchSections')}
          onSearch={setSearchText}
        />
      }
    >
      {searchText ? (
        <SectionResults searchText={searchText} onPick={onPick} />
      ) : (
        <AppText color="textSecondary">{t('blogs.editor.searchSectionsHint')}</AppText>
      )}
    </Sheet>
  );
}
