import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useBlockCounterpart } from '../../../hooks/useBlocks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ContactRequest } from '../../../hooks/useRequests';
import { askConfirmation, showSuccess } from '../../../stores/feedbackStore';
import { getCounterpart } from '../../../utils/counterpart';
import { ArchiveRow } from './ArchiveRow';
import { RemoveRow } from './RemoveRow';
import { ReportSheet } from './ReportSheet';

interface RequestActionsProps {
  request: ContactRequest;
  hasNextRequest: boolean;
}

export function RequestActions({ request, hasNextRequest }: RequestActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const block = useBlockCounterpart(request.id);
  const [isReporting, setIsReporting] = useState(false);
  const { reportStatus } = request;
  const { name } = getCounterpart(request);

  function blockCounterpart(successText: string): void {
    block.mutate(undefined, { onSuccess: () => showSuccess(successText) });
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.block.title', { name }),
      message: t('requests.block.message'),
      confirmLabel: t('requests.block.action'),
      isDestructive: true,
    });
    if (isConfirmed) blockCounterpart(t('requests.block.blocked', { name }));
  }

  return (
    <>
      <RowGroup>
        {request.callerSide === 'user' ? (
          <RemoveRow request={request} />
        ) : (
          <ArchiveRow request={request} hasNextRequest={hasNextRequest} />
        )}
        {reportStatus && (
          <ListRow
            icon="flag"
            tone="info"
            title={t(`requests.report.statuses.${reportStatus}.title`)}
            subtitle={t(`requests.report.statuses.${reportStatus}.hint`)}
          />
        )}
        {reportStatus !== 'open' && (
          <ListRow
            icon="flag-outline"
            tone="neutral"
            title={t(reportStatus ? 'requests.report.again' : 'requests.report.action')}
            subtitle={t('requests.report.hint')}
            disabled={!isOnline}
            onPress={() => setIsReporting(true)}
          />
        )}
        {request.contactState !== 'blocked' && (
          <ListRow
            icon="ban-outline"
            tone="neutral"
            title={t('requests.block.action')}
            subtitle={t('requests.block.hint')}
            disabled={!isOnline || block.isPending}
            onPress={confirmBlock}
          />
        )}
      </RowGroup>
      {isReporting && (
        <ReportSheet
          request={request}
          onBlock={() => blockCounterpart(t('requests.report.sentAndBlocked', { name }))}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
