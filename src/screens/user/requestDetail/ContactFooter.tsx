import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Footer } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { CONTACT_METHOD_ICONS } from '../../../constants/requests';
import type { ContactRequest } from '../../../hooks/useRequests';
import { composeEmail, dialPhone } from '../../../services/openExternalUrl';
import { getCounterpartPhone } from '../../../utils/counterpart';

interface ContactFooterProps {
  request: ContactRequest;
  /** A further action, below the contact buttons. */
  children?: ReactElement;
}

interface ContactAction {
  method: ContactRequest['preferredMethod'];
  label: string;
  onPress: () => unknown;
}

/** The actions on an accepted request. The advocate's primary one is the preferred method. */
export function ContactFooter({ request, children }: ContactFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = getCounterpartPhone(request);
  const { email } = request.requester;
  const isAdvocate = request.callerSide === 'advocate';

  const messageAction: ContactAction = {
    method: 'in_app',
    label: t('requests.detail.openConversation'),
    onPress: () => navigation.navigate('Conversation', { requestId: request.id }, { pop: true }),
  };
  const actions = [messageAction];
  if (phone)
    actions.push({
      method: 'phone',
      label: t('requests.detail.call'),
      onPress: () => dialPhone(phone),
    });
  if (isAdvocate && email)
    actions.push({
      method: 'email',
      label: t('requests.methods.email'),
      onPress: () => composeEmail(email),
    });
  const primaryAction =
    actions.find(({ method }) => isAdvocate && method === request.preferredMethod) ?? messageAction;
  const otherActions = actions.filter((action) => action !== primaryAction);

  return (
    <Footer>
      <Row wrap style={styles.actions}>
        {otherActions.map(({ method, ...action }) => (
          <Button
            key={method}
            fill
            isCompact
            variant="tonal"
            icon={CONTACT_METHOD_ICONS[method]}
            {...action}
          />
        ))}
        <Button
          fill
          label={primaryAction.label}
          onPress={primaryAction.onPress}
          style={styles.primary}
        />
      </Row>
      {children && <Row>{children}</Row>}
    </Footer>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'stretch' }, primary: { flexGrow: 8 } });
