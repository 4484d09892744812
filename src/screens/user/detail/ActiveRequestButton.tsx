import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { cacheRequest, type ContactRequest } from '../../../hooks/useRequests';

/** Opens the conversation of an accepted request, or the detail of an unanswered one. */
export function ActiveRequestButton({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAccepted = request.status === 'accepted';

  function openScreen(): void {
    cacheRequest(request);
    navigation.navigate(isAccepted ? 'Conversation' : 'RequestDetail', { requestId: request.id });
  }

  return (
    <Button
      fill
      label={t(isAccepted ? 'requests.detail.openConversation' : 'requests.history.view')}
      onPress={openScreen}
    />
  );
}
