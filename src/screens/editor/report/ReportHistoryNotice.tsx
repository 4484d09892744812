import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { ReportDetail } from '../../../hooks/useReports';

interface ReportHistoryNoticeProps {
  accountId: string;
  name: string;
  history: ReportDetail['history'];
}

/** Renders nothing for an account that is not suspended and has no open or upheld report. */
export function ReportHistoryNotice({
  accountId,
  name,
  history: { openReportCount, upheldReportCount, suspended },
}: ReportHistoryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = [
    upheldReportCount > 0 && t('moderation.history.upheld', { count: upheldReportCount }),
    openReportCount > 0 && t('moderation.history.open', { count: openReportCount }),
  ].filter(Boolean);
  const status = upheldReportCount > 0 ? 'upheld' : 'open';
  return (
    <>
      {suspended && (
        <Notice
          tone="error"
          icon="ban-outline"
          message={t('moderation.history.suspended', { name })}
        />
      )}
      {counts.length > 0 && (
        <Notice
          tone="warning"
          icon="flag-outline"
          title={t('moderation.history.title', { name })}
          message={counts.join(' · ')}
          onPress={() => navigation.navigate('ReportQueue', { accountId, name, status })}
        />
      )}
    </>
  );
}
