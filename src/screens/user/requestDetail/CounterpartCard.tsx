import { useNavigation } from '@react-navigation/native';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { FactRow, ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import type { ContactRequest } from '../../../hooks/useRequests';

interface CounterpartCardProps {
  request: ContactRequest;
}

function RecipientCard({ request }: CounterpartCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, listing } = request.advocate;

  function openProfile(): void {
    navigation.navigate('AdvocateDetail', { accountId: request.advocateId });
  }

  return (
    <RowGroup>
      <ListRow
        leading={
          <Avatar
            name={displayName}
            photoUrl={listing?.thumbnailUrl}
            isVerified={listing !== null}
          />
        }
        title={displayName}
        subtitle={listing?.city ?? t('requests.detail.notListed')}
        onPress={listing ? openProfile : undefined}
      />
    </RowGroup>
  );
}

function RequesterCard({ request }: CounterpartCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, email, phone } = request.requester;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t(`requests.detail.prefers.${request.preferredMethod}`)}
      />
      {email ? (
        <Column gap="md" style={styles.contactDetails}>
          <FactRow icon="mail-outline" label={t('requests.methods.email')} value={email} />
          {phone ? (
            <FactRow
              icon="call-outline"
              label={t('requests.methods.phone')}
              value={formatIncompletePhoneNumber(phone)}
            />
          ) : null}
        </Column>
      ) : null}
    </RowGroup>
  );
}

export function CounterpartCard({ request }: CounterpartCardProps): ReactElement {
  return request.callerSide === 'user' ? (
    <RecipientCard request={request} />
  ) : (
    <RequesterCard request={request} />
  );
}

const styles = StyleSheet.create({ contactDetails: { paddingVertical: SPACING.md } });
