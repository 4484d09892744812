import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { IconLine } from '../../components/ui/IconLine';
import { IconTile } from '../../components/ui/IconTile';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import {
  useCompleteDeletion,
  useDeletionQueue,
  type DeletionRequest,
} from '../../hooks/useDeletions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { askConfirmation, showError, showSuccess } from '../../stores/feedbackStore';
import { formatDate } from '../../utils/formatDate';
import { AccountSummary } from './report/AccountSummary';

const STATUSES = ['open', 'done'] as const;

function RequestDateLine({ createdAt }: Pick<DeletionRequest, 'createdAt'>): ReactElement {
  const { t } = useTranslation();
  return (
    <IconLine
      icon="calendar-outline"
      text={t('moderation.deletions.requestedOn', { date: formatDate(createdAt) })}
    />
  );
}

function ErasedAccountCard({ createdAt, completedAt }: DeletionRequest): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="checkmark-done" tone="success" />
        <Column fill>
          <AppText variant="subheading">{t('moderation.deletions.erasedAccount')}</AppText>
          <RequestDateLine createdAt={createdAt} />
          {completedAt ? (
            <IconLine
              icon="trash-outline"
              text={t('moderation.deletions.erasedOn', { date: formatDate(completedAt) })}
            />
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

/** Lists what editors have decided against the account. */
function listRecordLabels(request: DeletionRequest, t: TFunction): string[] {
  const { account, verificationRevoked, upheldReportCount: count } = request;
  return [
    account?.suspended && t('moderation.deletions.record.suspended'),
    verificationRevoked && t('moderation.deletions.record.revoked'),
    count > 0 && t('moderation.history.upheld', { count }),
  ].filter((label) => typeof label === 'string');
}

function describeErasure(request: DeletionRequest, t: TFunction): string {
  const record = listRecordLabels(request, t).join(' · ');
  const count = request.openReportCount;
  const paragraphs = [
    count > 0 && t('moderation.deletions.reportWarning', { count }),
    record && `${record}\n${t('moderation.deletions.recordWarning')}`,
    t('moderation.deletions.eraseMessage'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function DeletionCard(request: DeletionRequest): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeDeletion = useCompleteDeletion();
  const { account, accountId, openReportCount } = request;
  if (!account || !accountId) return <ErasedAccountCard {...request} />;

  const { name } = account;
  const recordLabels = listRecordLabels(request, t);
  const hasOpenReports = openReportCount > 0;
  const openReportQueue = (): void =>
    navigation.navigate('ReportQueue', { accountId, name, status: 'open' });

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('moderation.deletions.eraseTitle', { name }),
      message: describeErasure(request, t),
      confirmLabel: t('moderation.deletions.erase'),
      isDestructive: true,
      ...(hasOpenReports && {
        alternative: { label: t('moderation.deletions.reviewReports'), onPress: openReportQueue },
      }),
    });
    if (isConfirmed)
      completeDeletion.mutate(request.id, {
        onSuccess: () => showSuccess(t('moderation.deletions.erased')),
        onError: showError,
      });
  }

  return (
    <Card>
      <AccountSummary account={account}>
        <RequestDateLine createdAt={request.createdAt} />
      </AccountSummary>
      {recordLabels.length > 0 && (
        <Row wrap>
          {recordLabels.map((label) => (
            <Pill key={label} tone="error" label={label} />
          ))}
        </Row>
      )}
      {hasOpenReports && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('moderation.history.open', { count: openReportCount })}
          message={t('moderation.deletions.decideFirst')}
          onPress={openReportQueue}
        />
      )}
      <Button
        isCompact
        needsConnection
        variant="dangerTonal"
        icon="trash-outline"
        label={t('moderation.deletions.erase')}
        accessibilityLabel={t('moderation.deletions.eraseLabel', { name })}
        isLoading={completeDeletion.isPending}
        onPress={confirmErasure}
      />
    </Card>
  );
}

export function DeletionQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequest['status']>('open');
  const queue = useDeletionQueue(status);
  useRefetchOnFocus(queue.refetch);

  return (
    <Screen>
      <TopBar title={t('verification.destinations.DeletionQueue.title')} />
      <ChoiceBar
        options={STATUSES}
        value={status}
        getLabel={(option) => t(`moderation.deletions.statuses.${option}`)}
        onChange={setStatus}
      />
      <PagedList
        query={queue}
        renderItem={({ item }) => <DeletionCard {...item} />}
        emptyState={
          <StateCard
            tone="success"
            icon="checkmark-done"
            title={t('moderation.deletions.emptyTitle')}
            message={t('moderation.deletions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
