import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { IconLine } from '../../components/ui/IconLine';
import { IconTile } from '../../components/ui/IconTile';
import { PagedList } from '../../components/ui/PagedList';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import {
  useCompleteDeletion,
  useDeletionQueue,
  type DeletionRequest,
} from '../../hooks/useDeletions';
import { askConfirmation, showError, showSuccess } from '../../stores/feedbackStore';
import { formatDate } from '../../utils/formatDate';

const STATUSES = ['open', 'done'] as const;

function DeletionCard({ id, account, createdAt, completedAt }: DeletionRequest): ReactElement {
  const { t } = useTranslation();
  const completeDeletion = useCompleteDeletion();
  const name = account?.name ?? t('moderation.deletions.erasedAccount');

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('moderation.deletions.eraseTitle', { name }),
      message: t('moderation.deletions.eraseMessage'),
      confirmLabel: t('moderation.deletions.erase'),
      isDestructive: true,
    });
    if (isConfirmed)
      completeDeletion.mutate(id, {
        onSuccess: () => showSuccess(t('moderation.deletions.erased')),
        onError: showError,
      });
  }

  return (
    <Card>
      <Row gap="md">
        {account ? <Avatar name={name} /> : <IconTile icon="checkmark-done" tone="success" />}
        <Column fill>
          <AppText variant="subheading">{name}</AppText>
          <IconLine icon="mail-outline" text={account?.email ?? ''} />
          <IconLine
            icon="calendar-outline"
            text={t('moderation.deletions.requestedOn', { date: formatDate(createdAt) })}
          />
          {completedAt ? (
            <IconLine
              icon="trash-outline"
              text={t('moderation.deletions.erasedOn', { date: formatDate(completedAt) })}
            />
          ) : null}
        </Column>
      </Row>
      {!completedAt && (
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
      )}
    </Card>
  );
}

export function DeletionQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequest['status']>('open');
  const queue = useDeletionQueue(status);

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
