import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { SuspensionLink } from '../../../components/SuspensionNotice';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import type { Advocate } from '../../../hooks/useAdvocates';
import { useAccount } from '../../../hooks/useAuth';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import type { ContactRequest } from '../../../hooks/useRequests';
import type { StackParams } from '../../../navigation/types';
import { composeEmail, dialPhone } from '../../../services/openExternalUrl';
import { ActiveRequestButton } from './ActiveRequestButton';

interface AdvocateFooterProps {
  advocate: Advocate;
  /** Opening it becomes the primary action, and Send request a secondary one. */
  activeRequest?: ContactRequest;
  searchContext: Omit<StackParams['AdvocateDetail'], 'accountId'>;
}

export function AdvocateFooter({
  advocate,
  activeRequest,
  searchContext,
}: AdvocateFooterProps): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const navigation = useNavigation();
  const { accountId, phone, officeEmail } = advocate;
  const isOwnProfile = useAccount()?.id === accountId;
  return (
    <Footer>
      {isSuspended && <SuspensionLink />}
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
            isCompact={activeRequest !== undefined}
            variant={activeRequest ? 'tonal' : 'primary'}
            label={t('directory.sendRequest')}
            disabled={isSuspended}
            onPress={() =>
              navigation.navigate('ContactRequest', { advocateId: accountId, ...searchContext })
            }
          />
        )}
        {activeRequest && <ActiveRequestButton request={activeRequest} />}
      </Row>
    </Footer>
  );
}
