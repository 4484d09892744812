import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import type { ReportDetail } from '../../../hooks/useReports';
import { composeEmail } from '../../../services/openExternalUrl';
import { LiftSuspensionRow, SuspendRow } from './SuspensionRows';

const PARTY_KEYS = ['reported', 'reporter'] as const;

export function ReportParties({ report }: { report: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { suspended } = report.history;
  return (
    <RowGroup>
      {PARTY_KEYS.map((partyKey) => {
        const { name, email, side } = report[partyKey];
        return (
          <ListRow
            key={partyKey}
            leading={<Avatar name={name} size={46} />}
            title={name}
            subtitle={`${t(`requests.sides.${side}`)} · ${t(`moderation.reportQueue.${partyKey}`)}`}
            trailing={
              <IconButton
                variant="tinted"
                icon="mail-outline"
                label={t('moderation.reportQueue.emailPerson', { name })}
                onPress={() => composeEmail(email)}
              />
            }
          />
        );
      })}
      {report.reported.side === 'advocate' && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('moderation.reportQueue.reviewProfile')}
          subtitle={t('moderation.reportQueue.reviewProfileHint')}
          onPress={() =>
            navigation.navigate('ProfileReview', { accountId: report.reported.accountId })
          }
        />
      )}
      {suspended && <LiftSuspensionRow {...report.reported} />}
      {!suspended && report.status !== 'dismissed' && <SuspendRow report={report} />}
    </RowGroup>
  );
}
