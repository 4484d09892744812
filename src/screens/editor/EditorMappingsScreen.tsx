import type { TFunction } from 'i18next';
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
  type MappingImport,
  type MappingPreview,
  type MappingTable,
} from '../../hooks/useMappingTables';
import { getServices } from '../../services/registry';
import { askConfirmation, showError, showSuccess } from '../../stores/feedbackStore';
import { formatDate } from '../../utils/formatDate';
import { DeleteButton } from './acts/DeleteButton';

function formatTableName(t: TFunction, { oldAct, newAct }: MappingTable): string {
  return t('editorActs.mappings.name', { oldAct: oldAct.shortName, newAct: newAct.shortName });
}

function MappingTableCard(table: MappingTable): ReactElement {
  const { t } = useTranslation();
  const { id, rowCount, importedAt } = table;
  const deleteTable = useDeleteMappingTable(id);
  return (
    <RowGroup>
      <ListRow
        icon="swap-horizontal"
        title={formatTableName(t, table)}
        subtitle={t('editorActs.mappings.caption', {
          count: rowCount,
          date: formatDate(importedAt),
        })}
        trailing={
          <DeleteButton
            title={t('editorActs.mappings.deleteTitle')}
            message={t('editorActs.mappings.deleteMessage', { name: formatTableName(t, table) })}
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
  const importMappings = useImportMappings(confirmImport);

  function confirmImport({ replacements, warnings }: MappingPreview): Promise<boolean> {
    if (replacements.length === 0)
      return askConfirmation({
        title: t('editorActs.mappings.warningTitle'),
        message: warnings.join('\n\n'),
        confirmLabel: t('editorActs.mappings.loadAnyway'),
      });
    const names = replacements.map(({ currentTable }) => formatTableName(t, currentTable));
    return askConfirmation({
      title: t('editorActs.mappings.replaceTitle', {
        count: replacements.reduce((sum, { currentTable }) => sum + currentTable.rowCount, 0),
        newCount: replacements.reduce((sum, { newRowCount }) => sum + newRowCount, 0),
      }),
      message: [
        t('editorActs.mappings.replaceMessage', { names: names.join(', ') }),
        ...warnings,
      ].join('\n\n'),
      confirmLabel: t('editorActs.mappings.replace'),
      isDestructive: true,
    });
  }

  function reportImport(result: MappingImport | null): void {
    if (!result) return;
    const count = result.tables.reduce((sum, { rowCount }) => sum + rowCount, 0);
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
