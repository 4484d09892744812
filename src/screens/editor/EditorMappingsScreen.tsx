import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { StateCard } from '../../components/ui/StateCard';
import {
  useDeleteMappingTable,
  useImportMappings,
  useMappingTables,
  type MappingTable,
} from '../../hooks/useMappingTables';
import { getServices } from '../../services/registry';
import { showError, showSuccess } from '../../stores/feedbackStore';
import { formatDate } from '../../utils/formatDate';
import { DeleteButton } from './acts/DeleteButton';

function MappingTableCard({
  id,
  oldAct,
  newAct,
  rowCount,
  importedAt,
}: MappingTable): ReactElement {
  const { t } = useTranslation();
  const deleteTable = useDeleteMappingTable(id);
  return (
    <RowGroup>
      <ListRow
        icon="swap-horizontal"
        title={t('editorActs.mappings.name', {
          oldAct: oldAct.shortName,
          newAct: newAct.shortName,
        })}
        subtitle={t('editorActs.mappings.caption', {
          count: rowCount,
          date: formatDate(importedAt),
        })}
        trailing={
          <DeleteButton
            title={t('editorActs.mappings.deleteTitle')}
            message={t('editorActs.mappings.deleteMessage')}
            onConfirm={() => deleteTable.mutate(undefined, { onError: showError })}
          />
        }
      />
    </RowGroup>
  );
}

export function EditorMappingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMappingTables();
  const importMappings = useImportMappings();

  function reportImport({ tables }: { tables: MappingTable[] }): void {
    const count = tables.reduce((sum, { rowCount }) => sum + rowCount, 0);
    showSuccess(t('editorActs.mappings.loaded', { count }));
  }

  async function chooseTable(): Promise<void> {
    const file = await getServices().pickers.pickDocument(['*/*']);
    if (file) importMappings.mutate(file, { onSuccess: reportImport });
  }

  return (
    <Screen>
      <TopBar title={t('verification.destinations.EditorMappings.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <MappingTableCard {...item} />}
        ListHeaderComponent={<Notice message={t('editorActs.mappings.format')} />}
        emptyState={
          <StateCard
            icon="swap-horizontal"
            title={t('editorActs.mappings.emptyTitle')}
            message={t('editorActs.mappings.emptyMessage')}
          />
        }
      />
      <SubmitFooter
        label={t('editorActs.mappings.load')}
        mutation={importMappings}
        onPress={() => chooseTable().catch(showError)}
      />
    </Screen>
  );
}
