import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Card, PressableCard } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Column, Row } from '../../../components/ui/Stack';
import type { Tone } from '../../../constants/theme';
import type { AuditEntry, AuditKind } from '../../../hooks/useAuditLog';
import { formatDateTime } from '../../../utils/formatDate';

export const KIND_ICONS: Record<AuditKind, IconName> = {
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

function splitAction({ action }: AuditEntry): [AuditKind, AuditVerb] {
  return action.split('.') as [AuditKind, AuditVerb];
}

function describeAction(entry: AuditEntry, t: TFunction): string {
  const [kind, verb] = splitAction(entry);
  if (entry.detail) return t(`moderation.audit.details.${entry.detail}`);
  if (verb === 'resolve' && entry.reportStatus)
    return t(`moderation.reportQueue.results.${entry.reportStatus}`);
  return t('moderation.audit.entry', {
    subject: t(`moderation.audit.subjects.${kind}`),
    verb: t(`moderation.audit.verbs.${verb}`),
  });
}

/** An entry about a profile or a report opens it, unless it has been erased. */
export function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editorName, reportReason, targetId } = entry;
  const [kind, verb] = splitAction(entry);
  const title = describeAction(entry, t);
  const targetTitle = entry.targetTitle ?? describeErasedTarget(kind, t);
  const target = [targetTitle, reportReason && t(`requests.report.reasons.${reportReason}`)]
    .filter(Boolean)
    .join(' · ');
  const actor = editorName
    ? t('moderation.audit.byEditor', { name: editorName })
    : t('moderation.audit.byOperator');
  const byline = `${actor} · ${formatDateTime(entry.createdAt)}`;
  const tone = VERB_TONES[entry.detail === 'part_deleted' ? 'delete' : verb];
  const canOpen =
    (kind === 'profile' || kind === 'report') && targetId !== null && entry.targetTitle !== null;

  const content = (
    <Row accessible={!canOpen} gap="md">
      <IconTile icon={KIND_ICONS[kind]} tone={tone} />
      <Column fill>
        <AppText variant="subheading">{title}</AppText>
        {target ? <AppText variant="caption">{target}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {byline}
        </AppText>
      </Column>
      {canOpen && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  if (!canOpen) return <Card>{content}</Card>;

  const openTarget = (): void =>
    kind === 'profile'
      ? navigation.navigate('ProfileReview', { accountId: targetId })
      : navigation.navigate('ReportDetail', { reportId: targetId });
  return (
    <PressableCard label={[title, target, byline].join(', ')} onPress={openTarget}>
      {content}
    </PressableCard>
  );
}
