import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Footer, Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import { useEditorActList, type EditorActSummary } from '../../hooks/useEditorActs';
import type { ScreenProps } from '../../navigation/types';
import { EditorialCard } from './publishing/EditorialCard';

export function EditorActsScreen({ navigation }: ScreenProps<'EditorActs'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorActList(searchText);

  function renderAct({ item: act }: { item: EditorActSummary }): ReactElement {
    const isOnlyImport = act.pendingEdition !== null && act.sectionCount === 0;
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
          navigation.navigate(isOnlyImport ? 'EditionPreview' : 'EditorAct', { actId: act.id })
        }
      />
    );
  }

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('common.tabs.Acts')}>
        <SearchField
          needsConnection
          placeholder={t('editorActs.search')}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <PagedList
        query={query}
        renderItem={renderAct}
        emptyState={
          <StateCard
            icon="library-outline"
            title={t('editorActs.emptyTitle')}
            message={t('editorActs.emptyMessage')}
          />
        }
      />
      <Footer>
        <Row wrap>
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
        </Row>
      </Footer>
    </Screen>
  );
}
