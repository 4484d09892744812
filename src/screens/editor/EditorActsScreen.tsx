import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { StateCard } from '../../components/ui/StateCard';
import { useEditorActList, type EditorActSummary } from '../../hooks/useEditorActs';
import { listPageItems } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { EditorialCard } from './publishing/EditorialCard';
import { EditorListScreen } from './publishing/EditorListScreen';

export function EditorActsScreen({ navigation }: ScreenProps<'EditorActs'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorActList(searchText);

  function renderAct(act: EditorActSummary): ReactElement {
    return (
      <EditorialCard
        item={{ title: act.name, published: act.published, awaitingReview: false }}
        tile={
          <IconTile text={String(act.year)} tone={act.pendingEdition ? 'pending' : 'primary'} />
        }
        caption={
          act.pendingEdition
            ? t('editorActs.awaitsPreview')
            : t(`acts.unitCount.${act.unitName}`, { count: act.sectionCount })
        }
        onPress={() =>
          navigation.navigate(act.pendingEdition ? 'EditionPreview' : 'EditorAct', {
            actId: act.id,
          })
        }
      />
    );
  }

  return (
    <EditorListScreen
      title={t('common.tabs.Acts')}
      search={{ text: searchText, placeholder: t('editorActs.search'), onChange: setSearchText }}
      query={query}
      items={listPageItems(query.data)}
      renderCard={renderAct}
      emptyState={
        <StateCard
          icon="library-outline"
          title={t('editorActs.emptyTitle')}
          message={t('editorActs.emptyMessage')}
        />
      }
    >
      <Button
        fill
        variant="tonal"
        icon="add"
        label={t('editorActs.newAct')}
        onPress={() => navigation.navigate('ActDetails', {})}
      />
      <Button
        fill
        icon="cloud-upload-outline"
        label={t('editorActs.importTitle')}
        onPress={() => navigation.navigate('ActImport')}
      />
    </EditorListScreen>
  );
}
