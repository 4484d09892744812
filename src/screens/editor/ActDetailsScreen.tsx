import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { Card } from '../../components/ui/Card';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditorAct, type EditorAct } from '../../hooks/useEditorActs';
import { useSaveActDetails } from '../../hooks/useSaveActDetails';
import { useTouchedNames } from '../../hooks/useTouchedNames';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccess } from '../../stores/feedbackStore';
import {
  actDetailsSchema,
  convertActToDetails,
  convertActToValues,
  convertValuesToDetails,
} from '../../validation/acts';
import { ActDetailFields, EditionFields } from './acts/ActDetailFields';

interface ActDetailsFormProps extends ScreenProps<'ActDetails'> {
  /** Undefined for a new act. */
  act: EditorAct | undefined;
}

function ActDetailsForm({ act, navigation, route }: ActDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const { edition } = route.params;
  // A refetch must not replace the details that the form started from.
  const [baseAct] = useState(act && { ...act, ...edition });
  const form = useValidatedForm(actDetailsSchema, convertActToValues(baseAct));
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const listTouchedNames = useTouchedNames(form, convertValuesToDetails);
  const saveDetails = useSaveActDetails(act?.id, edition !== undefined);

  // Readers of a published act would see any other detail before the edition is published.
  const isEditionOnly = edition && act?.published;
  const editTitle = t(isEditionOnly ? 'editorActs.editionDetails' : 'editorActs.details');

  function handleSaved({ id }: { id: string }): void {
    showSuccess(t('editorActs.detailsSaved'));
    allowLeave();
    if (act) navigation.goBack();
    else navigation.replace('EditorAct', { actId: id });
  }

  const submitForm = form.handleSubmit((values) =>
    saveDetails.mutate(
      {
        base: convertActToDetails(baseAct),
        edited: convertValuesToDetails(values),
        touchedNames: listTouchedNames(),
      },
      {
        onSuccess: (saved) => saved && handleSaved(saved),
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  return (
    <Screen>
      <TopBar title={act ? editTitle : t('editorActs.newAct')} />
      <ScrollBody>
        {isEditionOnly ? (
          <Card>
            <EditionFields form={form} />
          </Card>
        ) : (
          <ActDetailFields form={form} />
        )}
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('common.save')}
        mutation={saveDetails}
        onPress={submitForm}
      />
    </Screen>
  );
}

export function ActDetailsScreen(props: ScreenProps<'ActDetails'>): ReactElement {
  const { t } = useTranslation();
  const { actId } = props.route.params;
  const query = useEditorAct(actId);
  if (actId && !query.data)
    return <PlaceholderScreen title={t('editorActs.details')} query={query} />;
  return <ActDetailsForm {...props} act={query.data} />;
}
