import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { useAuditLog, type AuditKind } from '../../hooks/useAuditLog';
import { AuditEntryCard, KIND_ICONS } from './audit/AuditEntryCard';

const KIND_OPTIONS = [undefined, ...(Object.keys(KIND_ICONS) as AuditKind[])];

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AuditKind>();
  const [searchText, setSearchText] = useState('');
  const auditLog = useAuditLog(kind, searchText);
  const emptyState = kind || searchText ? 'noMatch' : 'empty';
  return (
    <Screen>
      <GradientHeader hasBackButton title={t('verification.destinations.AuditLog.title')}>
        <SearchField
          needsConnection
          placeholder={t('moderation.audit.searchPlaceholder')}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <ChoiceBar
        options={KIND_OPTIONS}
        value={kind}
        getLabel={(option) => t(`moderation.audit.kinds.${option ?? 'all'}`)}
        onChange={setKind}
      />
      <PagedList
        key={`${kind}/${searchText}`}
        query={auditLog}
        renderItem={({ item }) => <AuditEntryCard entry={item} />}
        emptyState={
          <StateCard
            icon="receipt-outline"
            title={t(`moderation.audit.${emptyState}Title`)}
            message={t(`moderation.audit.${emptyState}Message`)}
          />
        }
      />
    </Screen>
  );
}
