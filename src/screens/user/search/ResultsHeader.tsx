import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HelplineRow } from '../../../components/help/Helplines';
import { HelpNowNotice } from '../../../components/HelpNowNotice';
import { SendUnsentRow } from '../../../components/requests/SendUnsentRow';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import type { FilterControls } from '../../../hooks/useAdvocateFilters';
import type { AdvocatePage } from '../../../hooks/useAdvocates';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRetryableCount } from '../../../hooks/useConversation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../hooks/useTheme';
import { isHelpOnly } from './EmptyResults';
import { LegalAidOffer } from './LegalAidOffer';
import { OfflineLinks } from './OfflineLinks';
import { ProblemResources } from './ProblemResources';
import { ProfileBanner } from './ProfileBanner';
import { UnmatchedCityNotice } from './UnmatchedCityNotice';
import { UnreadInboxRow } from './UnreadInboxRow';

interface ResultsHeaderProps {
  firstPage: AdvocatePage | undefined;
  controls: FilterControls;
  /** True while the rows on screen belong to the previous search. */
  isUpdating: boolean;
}

export function ResultsHeader({
  firstPage,
  controls,
  isUpdating,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const retryableCount = useRetryableCount();
  const searchText = controls.filters.q;
  const count = firstPage?.items.length ?? 0;
  const countText = t(
    firstPage?.nextCursor ? 'directory.resultCountAtLeast' : 'directory.resultCount',
    { count },
  );
  const isProblem = Boolean(firstPage?.suggestedAreas?.length);
  const isRankedByText = Boolean(searchText) && !isProblem && !firstPage?.suggestsLegalAid;
  useAnnouncement(count > 0 && !isUpdating ? countText : undefined);

  return (
    <Column gap="md">
      {!isOnline && <OfflineLinks />}
      {!searchText && <SendUnsentRow count={retryableCount} />}
      {!searchText && <UnreadInboxRow />}
      {firstPage?.suggestsViolence && !isHelpOnly(firstPage) && <HelpNowNotice />}
      {firstPage?.suggestedAreas?.[0] === 'cyber' && (
        <RowGroup>
          <HelplineRow id="cyberFraud" />
        </RowGroup>
      )}
      {firstPage?.suggestsLegalAid && <LegalAidOffer />}
      {isProblem && searchText ? <ProblemResources problem={searchText} /> : <ProfileBanner />}
      {firstPage && <UnmatchedCityNotice firstPage={firstPage} controls={controls} />}
      {count > 0 && (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <AppText variant="label">{countText}</AppText>
          {isUpdating ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t(isRankedByText ? 'directory.bestMatchFirst' : 'directory.dailyOrder')}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}
