import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { FormTextField } from '../../components/ui/TextField';
import { MAX_REQUEST_MESSAGE_LENGTH } from '../../constants/requests';
import { useAdvocate } from '../../hooks/useAdvocates';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSendRequest } from '../../hooks/useRequests';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { getServices } from '../../services/registry';
import { contactRequestSchema } from '../../validation/requests';
import { ContactMethodCard } from './contactRequest/ContactMethodCard';
import { RequestConfirmation } from './contactRequest/RequestConfirmation';

export function ContactRequestScreen({ route }: ScreenProps<'ContactRequest'>): ReactElement {
  const { t } = useTranslation();
  const { advocateId, subject = '' } = route.params;
  const { data: advocate } = useAdvocate(advocateId);
  const practiceArea = advocate?.practiceAreas.find((id) => id === route.params.practiceArea);
  const form = useValidatedForm(contactRequestSchema, {
    subject,
    message: '',
    preferredMethod: 'in_app',
    phone: '',
  });
  const sendRequest = useSendRequest();
  useDiscardGuard(form.formState.isDirty && !sendRequest.isSuccess);

  const submitForm = form.handleSubmit(({ phone, ...values }) =>
    sendRequest.mutate(
      {
        ...values,
        advocateId,
        practiceArea,
        phone: values.preferredMethod === 'phone' ? phone : null,
      },
      {
        onSuccess: () => getServices().playHaptic('success'),
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  if (sendRequest.isSuccess) return <RequestConfirmation request={sendRequest.data} />;

  return (
    <Screen>
      <TopBar
        title={t('requests.form.title')}
        subtitle={advocate?.displayName}
        leading={
          advocate && (
            <Avatar size={40} name={advocate.displayName} photoUrl={advocate.thumbnailUrl} />
          )
        }
      />
      <ScrollBody>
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
            autoFocus={!subject}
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
        <ContactMethodCard form={form} />
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('requests.form.send')}
        mutation={sendRequest}
        onPress={submitForm}
      />
    </Screen>
  );
}
