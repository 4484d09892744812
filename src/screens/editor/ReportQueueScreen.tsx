import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { RowGroup } from '../../components/ui/Card';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { StateCard } from '../../components/ui/StateCard';
import { REPORT_STATUS_TONES } from '../../constants/requests';
import { useReportQueue, type QueuedReport } from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/types';
import { formatRecentDate } from '../../utils/formatDate';

const STATUSES = ['open', 'upheld', 'dismissed'] as const;

function ReportCard({
  report,
  onPress,
}: {
  report: QueuedReport;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { reported, reporter } = report;
  const subjectLine = t('moderation.reportQueue.about', {
    name: reported.name,
    side: t(`requests.sides.${reported.side}`),
  });
  const originLine = `${t('moderation.reportQueue.from', { name: reporter.name })} · ${formatRecentDate(report.createdAt)}`;
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        tone={REPORT_STATUS_TONES[report.status]}
        title={t(`requests.report.reasons.${report.reason}`)}
        subtitle={`${subjectLine}\n${originLine}`}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function ReportQueueScreen({ navigation }: ScreenProps<'ReportQueue'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueuedReport['status']>('open');
  const query = useReportQueue(status);
  return (
    <Screen>
      <TopBar title={t('moderation.reportQueue.title')} />
      <ChoiceBar
        options={STATUSES}
        value={status}
        getLabel={(option) => t(`moderation.reportQueue.statuses.${option}`)}
        onChange={setStatus}
      />
      <PagedList
        key={status}
        query={query}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onPress={() => navigation.navigate('ReportDetail', { reportId: item.id })}
          />
        )}
        emptyState={
          <StateCard
            icon="flag-outline"
            title={t(`moderation.reportQueue.emptyTitles.${status}`)}
            message={t('moderation.reportQueue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
