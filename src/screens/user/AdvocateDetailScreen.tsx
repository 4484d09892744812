import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeCard } from '../../components/directory/PracticeCard';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BlockedFooter } from '../../components/requests/BlockedFooter';
import { EarlierRequestNotice } from '../../components/requests/EarlierRequestNotice';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useAdvocate } from '../../hooks/useAdvocates';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import { useContactHistory } from '../../hooks/useRequests';
import type { ScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/ApiError';
import { formatDate } from '../../utils/formatDate';
import { isActive } from '../../utils/requestState';
import { AdvocateFooter } from './detail/AdvocateFooter';
import { AdvocateHero } from './detail/AdvocateHero';
import { FactsStrip } from './detail/FactsStrip';

export function AdvocateDetailScreen({ route }: ScreenProps<'AdvocateDetail'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, ...searchContext } = route.params;
  const query = useAdvocate(accountId);
  const getLabel = useReferenceLabel();
  const history = useContactHistory(accountId).data;
  const activeRequest = history?.requests.find(isActive);
  const earlierRequest = activeRequest ?? history?.requests[0];

  // A profile that was hidden after it was cached must not stay on screen.
  const isHidden = isNotFoundError(query.error);
  if (!query.data || isHidden) {
    const name = isHidden ? undefined : searchContext.advocateName;
    return <PlaceholderScreen title={name ?? t('directory.detailTitle')} query={query} />;
  }
  const advocate = query.data;

  return (
    <Screen>
      <ScrollBody
        hero={<AdvocateHero advocate={advocate} />}
        compactTitle={advocate.displayName}
        onRefresh={query.refetch}
      >
        <FactsStrip advocate={advocate} />
        {earlierRequest && <EarlierRequestNotice request={earlierRequest} />}
        <PracticeCard bio={advocate.bio} areaIds={advocate.practiceAreas} />
        <Card>
          <FactRow
            icon="business-outline"
            label={t('directory.courts')}
            value={advocate.courts.join('\n')}
          />
          <FactRow
            icon="language-outline"
            label={t('directory.languages')}
            value={getLabel('languages', advocate.languages)}
          />
          <FactRow
            icon="ribbon-outline"
            label={t('directory.barCouncil')}
            value={getLabel('barCouncils', advocate.barCouncil)}
          />
        </Card>
        <Notice
          icon="shield-checkmark-outline"
          title={t('directory.badgeTitle')}
          message={t('directory.badgeMeaning', { date: formatDate(advocate.verifiedAt) })}
        />
      </ScrollBody>
      {history?.isBlocked ? (
        <BlockedFooter person={{ accountId, name: advocate.displayName }} />
      ) : (
        <AdvocateFooter
          advocate={advocate}
          activeRequest={activeRequest}
          searchContext={searchContext}
        />
      )}
    </Screen>
  );
}
