import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import type { ContactRequest } from '../../../hooks/useRequests';
import { toRequestValues, type ContactRequestValues } from '../../../validation/requests';

interface ReuseRequestNoticeProps {
  form: UseFormReturn<ContactRequestValues>;
  request: ContactRequest;
}

/** Fills `form` from an earlier request. */
export function ReuseRequestNotice({
  form,
  request,
}: ReuseRequestNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [isUsed, setIsUsed] = useState(false);
  if (isUsed) return null;

  async function fillForm(): Promise<void> {
    if (form.getValues('message') && !(await confirmDiscard())) return;
    form.reset(toRequestValues(request), { keepDefaultValues: true });
    setIsUsed(true);
  }

  return (
    <Notice
      icon="copy-outline"
      title={t('requests.form.reuseLatest')}
      message={request.subject}
      onPress={() => void fillForm()}
    />
  );
}
