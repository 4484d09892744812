import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeCard } from '../../components/directory/PracticeCard';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { useAdvocate } from '../../hooks/useAdvocates';
import { useAccount } from '../../hooks/useAuth';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import type { ScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/ApiError';
import { composeEmail, dialPhone } from '../../services/openExternalUrl';
import { formatDate } from '../../utils/formatDate';
import { AdvocateHero } from './detail/AdvocateHero';
import { FactsStrip } from './detail/FactsStrip';

export function AdvocateDetailScreen({
  navigation,
  route,
}: ScreenProps<'AdvocateDetail'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, ...searchContext } = route.params;
  const query = useAdvocate(accountId);
  const getLabel = useReferenceLabel();
  const isOwnProfile = useAccount()?.id === accountId;

  // A profile that was hidden after it was cached must not stay on screen.
  if (!query.data || isNotFoundError(query.error)) {
    return <PlaceholderScreen title={t('directory.detailTitle')} query={query} />;
  }
  const advocate = query.data;
  const { phone, officeEmail } = advocate;

  return (
    <Screen>
      <ScrollBody hero={<AdvocateHero advocate={advocate} />} onRefresh={query.refetch}>
        <FactsStrip advocate={advocate} />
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
      <Footer>
        <Row wrap style={{ alignItems: 'stretch' }}>
          {phone ? (
            <Button
              isCompact
              variant="tonal"
              icon="call-outline"
              label={t('directory.call')}
              onPress={() => dialPhone(phone)}
              fill
            />
          ) : null}
          {officeEmail ? (
            <Button
              isCompact
              variant="tonal"
              icon="mail-outline"
              label={t('directory.email')}
              onPress={() => composeEmail(officeEmail)}
              fill
            />
          ) : null}
          {isOwnProfile ? (
            <Button
              fill
              label={t('profile.editProfile')}
              onPress={() => navigation.navigate('ProfileEditor')}
            />
          ) : (
            <Button
              fill
              needsConnection
              label={t('directory.sendRequest')}
              onPress={() =>
                navigation.navigate('ContactRequest', { advocateId: accountId, ...searchContext })
              }
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}
