import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { PagedList } from '../../../components/ui/PagedList';
import { StateCard } from '../../../components/ui/StateCard';
import { REPORT_STATUS_TONES } from '../../../constants/requests';
import { useReportQueue, type QueuedReport } from '../../../hooks/useReports';
import { formatRecentDate } from '../../../utils/formatDate';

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

interface ReportListProps {
  status: QueuedReport['status'];
  /** Keeps only the reports about or from this account. */
  accountId?: string;
}

export function ReportList({ status, accountId }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReportQueue(status, accountId);
  return (
    <PagedList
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
  );
}
