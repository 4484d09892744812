import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../components/layout/SubmitFooter';
import { PresetChips } from '../../../components/ui/PresetChips';
import { Sheet } from '../../../components/ui/Sheet';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_DECLINE_NOTE_LENGTH } from '../../../constants/requests';
import { useDeclineRequest, type ContactRequest } from '../../../hooks/useRequests';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { declineSchema } from '../../../validation/requests';

const PRESET_IDS = ['area', 'busy', 'court', 'legalAid'] as const;

interface DeclineSheetProps {
  request: ContactRequest;
  onClose: () => void;
}

export function DeclineSheet({ request, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(declineSchema, { note: '' });
  const decline = useDeclineRequest(request.id);
  const submitForm = form.handleSubmit((values) => decline.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet
      title={t('requests.decline.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('requests.decline.confirm')}
          mutation={decline}
          onPress={submitForm}
        />
      }
    >
      {request.contactState === 'open' && (
        <>
          <PresetChips
            form={form}
            name="note"
            presets={PRESET_IDS.map((id) => ({
              label: t(`requests.decline.presets.${id}.label`),
              text: t(`requests.decline.presets.${id}.text`),
            }))}
          />
          <FormTextField
            multiline
            form={form}
            name="note"
            label={t('requests.decline.note')}
            hint={t('requests.decline.noteHint')}
            characterLimit={MAX_DECLINE_NOTE_LENGTH}
          />
        </>
      )}
    </Sheet>
  );
}
