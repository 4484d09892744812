import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TopBar } from '../../../components/layout/TopBar';
import { RequestTextCard } from '../../../components/requests/RequestTextCard';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { StateCard } from '../../../components/ui/StateCard';
import type { ContactRequest } from '../../../hooks/useRequests';
import { isListInStack, returnToList } from '../../../navigation/requestActions';
import { ReplyMailCard } from './ReplyMailCard';

export function RequestConfirmation({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar title={t('requests.form.title')} />
      <ScrollBody>
        <StateCard
          tone="success"
          icon="checkmark"
          title={t('requests.form.sentTitle')}
          message={t('requests.form.sentMessage', { name: request.advocate.displayName })}
        />
        {/* The form can be sent without scrolling down to this card. */}
        <ReplyMailCard />
        <RequestTextCard request={request} />
      </ScrollBody>
      <Footer>
        <Row wrap>
          {!isListInStack('MyRequests') && (
            <Button
              fill
              variant="tonal"
              label={t('requests.myRequests')}
              onPress={() => navigation.dispatch(StackActions.replace('MyRequests'))}
            />
          )}
          <Button fill label={t('common.done')} onPress={() => returnToList('MyRequests')} />
        </Row>
      </Footer>
    </Screen>
  );
}
