import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ClosedContactFooter } from '../../components/requests/ClosedContactFooter';
import { Avatar } from '../../components/ui/Avatar';
import { Divider } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { useMessages } from '../../hooks/useConversation';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRequest } from '../../hooks/useRequests';
import type { ScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/ApiError';
import { getCounterpart } from '../../utils/counterpart';
import { CallButton } from './conversation/CallButton';
import { Composer } from './conversation/Composer';
import { MessageList } from './conversation/MessageList';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const requestQuery = useRequest(requestId);
  const messageQuery = useMessages(requestId);
  const isNarrowScreen = useIsNarrowScreen();

  if (!requestQuery.data || isNotFoundError(requestQuery.error)) {
    return <PlaceholderScreen title={t('conversation.title')} query={requestQuery} />;
  }
  const request = requestQuery.data;
  const { name, listing } = getCounterpart(request);

  function openDetails(): void {
    navigation.navigate('RequestDetail', { requestId }, { pop: true });
  }

  return (
    <Screen>
      <TopBar
        leading={
          !isNarrowScreen && <Avatar size={40} name={name} photoUrl={listing?.thumbnailUrl} />
        }
        title={name}
        subtitle={request.subject}
        onTitlePress={openDetails}
        actions={
          <>
            <CallButton request={request} />
            <IconButton
              icon="information-circle-outline"
              label={t('conversation.details')}
              onPress={openDetails}
            />
          </>
        }
      />
      <Divider />
      <MessageList request={request} query={messageQuery} />
      {request.contactState === 'open' ? (
        <Composer key={requestId} requestId={requestId} />
      ) : (
        <ClosedContactFooter request={request} />
      )}
    </Screen>
  );
}
