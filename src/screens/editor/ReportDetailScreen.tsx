import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Row } from '../../components/ui/Stack';
import { REPORT_STATUS_TONES } from '../../constants/requests';
import {
  useReopenReport,
  useReport,
  useResolveReport,
  type ReportDetail,
  type ReportOutcome,
} from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/ApiError';
import { askConfirmation, showError, showSuccess } from '../../stores/feedbackStore';
import { formatDateTime } from '../../utils/formatDate';
import { EvidenceCard } from './report/EvidenceCard';
import { ReportHistoryNotice } from './report/ReportHistoryNotice';
import { ReportParties } from './report/ReportParties';

const OUTCOMES: ReportOutcome[] = ['dismissed', 'upheld'];

function DecisionLine({ report }: { report: ReportDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { status, decision } = report;
  if (status === 'open' || !decision) return null;
  const name = decision.editorName ?? t('moderation.reportQueue.formerEditor');
  const date = formatDateTime(decision.decidedAt);
  return (
    <AppText variant="caption" color="textSecondary">
      {t(`moderation.reportQueue.decisions.${status}`, { name, date })}
    </AppText>
  );
}

export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useReport(route.params.reportId);
  const resolution = useResolveReport(route.params.reportId);
  const reopening = useReopenReport(route.params.reportId);
  const title = t('moderation.reportQueue.detailTitle');

  if (!query.data || isNotFoundError(query.error))
    return <PlaceholderScreen title={title} query={query} />;
  const report = query.data;
  const hintKey = report.history.suspended ? 'suspendedDecisionHint' : 'decisionHint';

  function resolveReport(outcome: ReportOutcome): void {
    resolution.mutate(outcome, {
      onSuccess: () => {
        showSuccess(t(`moderation.reportQueue.results.${outcome}`), {
          label: t('common.undo'),
          onPress: reopening.mutate,
        });
        navigation.goBack();
      },
      onError: showError,
    });
  }

  async function confirmReopening(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('moderation.reportQueue.reopenTitle'),
      message: t('moderation.reportQueue.reopenMessage'),
      confirmLabel: t('moderation.reportQueue.reopenConfirm'),
    });
    if (isConfirmed) reopening.mutate();
  }

  return (
    <Screen>
      <TopBar title={title} subtitle={formatDateTime(report.createdAt)} />
      <ScrollBody onRefresh={query.refetch}>
        <Card>
          <SectionTitle
            title={t(`requests.report.reasons.${report.reason}`)}
            trailing={
              <Pill
                tone={REPORT_STATUS_TONES[report.status]}
                label={t(`moderation.reportQueue.statuses.${report.status}`)}
              />
            }
          />
          {report.details ? <AppText selectable>{report.details}</AppText> : null}
          <DecisionLine report={report} />
        </Card>
        <ReportHistoryNotice
          accountId={report.reported.accountId}
          name={report.reported.name}
          history={report.history}
        />
        <ReportParties report={report} />
        <EvidenceCard report={report} />
        {report.status === 'open' && <Notice message={t(`moderation.reportQueue.${hintKey}`)} />}
      </ScrollBody>
      <Footer>
        {report.status === 'open' ? (
          <Row wrap>
            {OUTCOMES.map((outcome) => (
              <Button
                key={outcome}
                fill
                needsConnection
                variant={outcome === 'upheld' ? 'primary' : 'tonal'}
                label={t(`moderation.reportQueue.actions.${outcome}`)}
                disabled={resolution.isPending}
                isLoading={resolution.isPending && resolution.variables === outcome}
                onPress={() => resolveReport(outcome)}
              />
            ))}
          </Row>
        ) : (
          <Button
            needsConnection
            variant="tonal"
            label={t('moderation.reportQueue.reopen')}
            isLoading={reopening.isPending}
            onPress={confirmReopening}
          />
        )}
      </Footer>
    </Screen>
  );
}
