import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableRow } from '../../../components/publishing/RemovableRow';
import { RowGroup } from '../../../components/ui/Card';
import type { FormDraft } from '../../../hooks/useFormDraft';
import type { RequestParams } from '../../../navigation/routes/requests';
import { saveDraft, useDraftStore } from '../../../stores/draftStore';
import { askConfirmation } from '../../../stores/feedbackStore';
import type { ContactRequestValues } from '../../../validation/requests';

type RequestDraft = FormDraft<ContactRequestValues, RequestParams['ContactRequest']>;

/** Resumes or deletes an unfinished request. */
export function RequestDraftRow({ draftKey }: { draftKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftStore(({ drafts }) => drafts[draftKey] as RequestDraft | undefined);
  if (!draft?.routeParams) return null;
  const { routeParams, values } = draft;
  const name = routeParams.advocateName;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.list.deleteDraftTitle'),
      message: t('requests.list.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveDraft(draftKey, undefined);
  }

  return (
    <RowGroup>
      <RemovableRow
        icon="create-outline"
        tone="warning"
        title={name ? t('requests.list.draftTo', { name }) : t('requests.list.draft')}
        subtitle={values.subject}
        onPress={() => navigation.navigate('ContactRequest', routeParams)}
        onRemove={confirmDeletion}
      />
    </RowGroup>
  );
}
