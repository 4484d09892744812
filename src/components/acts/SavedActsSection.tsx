import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeActFromPhone, useSavedActs } from '../../hooks/useActs';
import { openTab } from '../../navigation/actions';
import { formatFileSize } from '../../utils/formatFileSize';
import { RemovableRow } from '../publishing/RemovableRow';
import { confirmRemoval, SavedItemGroup } from '../publishing/SavedItemGroup';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SavedActsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedActs = useSavedActs();
  return (
    <SavedItemGroup
      title={t('common.tabs.Acts')}
      itemSizes={savedActs.map(({ sizeBytes }) => sizeBytes)}
      emptyRow={
        <ListRow
          icon="library-outline"
          tone="neutral"
          title={t('acts.noSavedTitle')}
          subtitle={t('acts.noSavedMessage')}
          onPress={() => openTab('Acts')}
        />
      }
    >
      {savedActs.map(({ id, name, year, sizeBytes }) => (
        <RemovableRow
          key={id}
          leading={<IconTile text={String(year)} />}
          title={name}
          subtitle={formatFileSize(sizeBytes)}
          onPress={() => navigation.navigate('ActContents', { actId: id })}
          onRemove={() => confirmRemoval(name, () => removeActFromPhone(id))}
        />
      ))}
    </SavedItemGroup>
  );
}
