import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../../components/ui/Chip';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | undefined;
  onSelect: (tag: string | undefined) => void;
}

export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The selected tag stays removable when its request fails or its last blog is unpublished.
  const shownTags = selectedTag && !tags.includes(selectedTag) ? [selectedTag, ...tags] : tags;
  if (shownTags.length === 0) return null;
  return (
    <ChipBar>
      <Chip
        role="radio"
        label={t('blogs.allTags')}
        isSelected={!selectedTag}
        onPress={() => onSelect(undefined)}
      />
      {shownTags.map((tag) => (
        <Chip
          key={tag}
          role="radio"
          label={tag}
          isSelected={tag === selectedTag}
          disabled={!isOnline && tag !== selectedTag}
          onPress={() => onSelect(tag === selectedTag ? undefined : tag)}
        />
      ))}
    </ChipBar>
  );
}
