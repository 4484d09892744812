import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { PagedList } from '../../components/ui/PagedList';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import type { Tone } from '../../constants/theme';
import { useAuditLog, type AuditEntry } from '../../hooks/useAuditLog';
import { formatDateTime } from '../../utils/formatDate';

type SplitAction<Action> = Action extends `${infer Subject}.${infer Verb}`
  ? [Subject, Verb]
  : never;
type ActionParts = SplitAction<AuditEntry['action']>;

const SUBJECT_ICONS = {
  profile: 'shield-checkmark-outline',
  deletion: 'trash-outline',
  report: 'flag-outline',
  blog: 'newspaper-outline',
  form: 'document-text-outline',
  act: 'library-outline',
  mappings: 'swap-horizontal',
  editor: 'key-outline',
} as const;

const VERB_TONES: Partial<Record<ActionParts[1], Tone>> = {
  approve: 'success',
  publish: 'success',
  unpublish: 'warning',
  reject: 'error',
  revoke: 'error',
  delete: 'error',
};

function AuditEntryCard({ action, targetTitle, editorName, createdAt }: AuditEntry): ReactElement {
  const { t } = useTranslation();
  const [subject, verb] = action.split('.') as ActionParts;
  return (
    <Card>
      <Row accessible gap="md">
        <IconTile icon={SUBJECT_ICONS[subject]} tone={VERB_TONES[verb]} />
        <Column fill>
          <AppText variant="subheading">
            {t('moderation.audit.entry', {
              subject: t(`moderation.audit.subjects.${subject}`),
              verb: t(`moderation.audit.verbs.${verb}`),
            })}
          </AppText>
          {targetTitle ? <AppText variant="caption">{targetTitle}</AppText> : null}
          <AppText variant="caption" color="textSecondary">
            {editorName ?? t('moderation.audit.operator')} · {formatDateTime(createdAt)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const auditLog = useAuditLog();
  return (
    <Screen>
      <TopBar title={t('verification.destinations.AuditLog.title')} />
      <PagedList
        query={auditLog}
        renderItem={({ item }) => <AuditEntryCard {...item} />}
        emptyState={
          <StateCard
            icon="receipt-outline"
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
