import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import type { Tone } from '../../constants/theme';
import { useAuditLog, type AuditEntry, type AuditKind } from '../../hooks/useAuditLog';
import { formatDateTime } from '../../utils/formatDate';

const KIND_ICONS: Record<AuditKind, IconName> = {
  profile: 'shield-checkmark-outline',
  report: 'flag-outline',
  account: 'ban-outline',
  deletion: 'trash-outline',
  blog: 'newspaper-outline',
  form: 'document-text-outline',
  act: 'library-outline',
  mappings: 'swap-horizontal',
  editor: 'key-outline',
};
const KIND_OPTIONS = [undefined, ...(Object.keys(KIND_ICONS) as AuditKind[])];

type VerbOf<Action> = Action extends `${AuditKind}.${infer Verb}` ? Verb : never;
type AuditVerb = VerbOf<AuditEntry['action']>;

const VERB_TONES: Partial<Record<AuditVerb, Tone>> = {
  approve: 'success',
  publish: 'success',
  reinstate: 'success',
  unpublish: 'warning',
  reject: 'error',
  revoke: 'error',
  suspend: 'error',
  delete: 'error',
  erase: 'error',
};

const ACCOUNT_KINDS: AuditKind[] = ['profile', 'account', 'deletion', 'editor'];

/** Names the target of an entry that has no `targetTitle`. */
function describeErasedTarget(kind: AuditKind, t: TFunction): string | undefined {
  // A report is erased with either of its parties.
  if (kind === 'report') return t('moderation.audit.erasedReport');
  return ACCOUNT_KINDS.includes(kind) ? t('moderation.deletions.erasedAccount') : undefined;
}

function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { editorName, reportReason, reportStatus } = entry;
  const [kind, verb] = entry.action.split('.') as [AuditKind, AuditVerb];
  const title =
    verb === 'resolve' && reportStatus
      ? t(`moderation.reportQueue.results.${reportStatus}`)
      : t('moderation.audit.entry', {
          subject: t(`moderation.audit.subjects.${kind}`),
          verb: t(`moderation.audit.verbs.${verb}`),
        });
  const targetTitle = entry.targetTitle ?? describeErasedTarget(kind, t);
  const target = [targetTitle, reportReason && t(`requests.report.reasons.${reportReason}`)]
    .filter(Boolean)
    .join(' · ');
  const actor = editorName
    ? t('moderation.audit.byEditor', { name: editorName })
    : t('moderation.audit.byOperator');
  return (
    <Card>
      <Row accessible gap="md">
        <IconTile icon={KIND_ICONS[kind]} tone={VERB_TONES[verb]} />
        <Column fill>
          <AppText variant="subheading">{title}</AppText>
          {target ? <AppText variant="caption">{target}</AppText> : null}
          <AppText variant="caption" color="textSecondary">
            {actor} · {formatDateTime(entry.createdAt)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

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
