import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { EarlierRequestNotice } from '../../components/requests/EarlierRequestNotice';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { FormTextField } from '../../components/ui/TextField';
import { MAX_REQUEST_MESSAGE_LENGTH } from '../../constants/requests';
import { useAdvocate } from '../../hooks/useAdvocates';
import { useFormDraft } from '../../hooks/useFormDraft';
import {
  cacheRequest,
  useContactHistory,
  useSendRequest,
  type ContactRequest,
} from '../../hooks/useRequests';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { getRequestDraftKey } from '../../services/requests/draftKeys';
import { getServices } from '../../services/registry';
import { showSuccess } from '../../stores/feedbackStore';
import { isActive } from '../../utils/requestState';
import { contactRequestSchema } from '../../validation/requests';
import { ContactMethodCard } from './contactRequest/ContactMethodCard';
import { ReplyMailCard } from './contactRequest/ReplyMailCard';
import { RequestConfirmation } from './contactRequest/RequestConfirmation';
import { ReuseRequestNotice } from './contactRequest/ReuseRequestNotice';
import { getNextSendAction, type SendAction } from './contactRequest/sendAction';
import { useEarlierInput } from './contactRequest/useEarlierInput';

export function ContactRequestScreen({
  navigation,
  route,
}: ScreenProps<'ContactRequest'>): ReactElement {
  const { t } = useTranslation();
  const { advocateId, subject = '', replacedRequest } = route.params;
  const { data: advocate } = useAdvocate(advocateId);
  const advocateName = advocate?.displayName ?? route.params.advocateName;
  const { latestRequest, knownPhone } = useEarlierInput();
  const activeRequest = useContactHistory(advocateId).data?.requests.find(isActive);
  const practiceArea = advocate?.practiceAreas.find((id) => id === route.params.practiceArea);
  const form = useValidatedForm(
    contactRequestSchema,
    replacedRequest?.values ?? { subject, message: '', preferredMethod: 'in_app', phone: '' },
  );
  const { allowLeave, callIdempotently } = useFormDraft(
    form,
    getRequestDraftKey(replacedRequest?.id ?? advocateId),
    { routeParams: { ...route.params, advocateName } },
  );
  const sendRequest = useSendRequest(callIdempotently);
  const [sendAction, setSendAction] = useState<SendAction>({
    labelKey: 'send',
    replacedRequestId: replacedRequest?.id,
  });

  function handleSuccess(request: ContactRequest): void {
    allowLeave();
    if (!replacedRequest) return getServices().playHaptic('success');
    showSuccess(t('requests.form.sentTitle'));
    cacheRequest(request);
    navigation.popTo('RequestDetail', { requestId: request.id });
  }

  function handleError(error: Error): void {
    showFieldErrors(form, error);
    setSendAction(getNextSendAction(sendAction, error));
  }

  const submitForm = form.handleSubmit(({ phone, ...values }) =>
    sendRequest.mutate(
      {
        ...values,
        advocateId,
        practiceArea,
        phone: values.preferredMethod === 'phone' ? phone : null,
        replacedRequestId: sendAction.replacedRequestId,
      },
      { onSuccess: handleSuccess, onError: handleError },
    ),
  );

  if (sendRequest.isSuccess && !replacedRequest)
    return <RequestConfirmation request={sendRequest.data} />;

  return (
    <Screen>
      <TopBar
        title={t(replacedRequest ? 'requests.form.editTitle' : 'requests.form.title')}
        subtitle={advocateName}
        leading={
          advocate && (
            <Avatar size={40} name={advocate.displayName} photoUrl={advocate.thumbnailUrl} />
          )
        }
      />
      <ScrollBody>
        {activeRequest && !replacedRequest && (
          <EarlierRequestNotice request={activeRequest} title={t('requests.form.alreadySent')} />
        )}
        {latestRequest && !activeRequest && !replacedRequest && (
          <ReuseRequestNotice form={form} request={latestRequest} />
        )}
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t('requests.form.confidentiality')}
        />
        <Card>
          <FormTextField
            form={form}
            name="subject"
            nextField="message"
            label={t('requests.form.subject')}
            autoFocus={!subject && !replacedRequest}
          />
          <FormTextField
            multiline
            form={form}
            name="message"
            label={t('requests.form.message')}
            hint={t('requests.form.messageHint')}
            characterLimit={MAX_REQUEST_MESSAGE_LENGTH}
            autoFocus={Boolean(subject)}
          />
        </Card>
        <ContactMethodCard form={form} knownPhone={knownPhone} />
        <ReplyMailCard />
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t(`requests.form.${sendAction.labelKey}`)}
        mutation={sendRequest}
        onPress={submitForm}
      />
    </Screen>
  );
}
