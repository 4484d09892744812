import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { useReferenceLabel, type ReferenceData } from '../../../hooks/useReferenceData';
import type { ProfileReview } from '../../../hooks/useVerification';

type Change = NonNullable<ProfileReview['changes']>[number];

const REFERENCE_LISTS: Partial<Record<Change['field'], keyof ReferenceData>> = {
  barCouncil: 'barCouncils',
  state: 'states',
  practiceAreas: 'practiceAreas',
  languages: 'languages',
};

function FileChange({ before, after }: Change): ReactElement {
  const { t } = useTranslation();
  if (after.length === 0) return <AppText color="error">{t('verification.fileRemoved')}</AppText>;
  return (
    <AppText color="success">
      {t(before.length === 0 ? 'verification.fileAdded' : 'verification.fileReplaced')}
    </AppText>
  );
}

function ValueChange({ field, before, after }: Change): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const listName = REFERENCE_LISTS[field];

  function formatValues(values: string[]): string {
    return (
      (listName ? getLabel(listName, values) : values.join(', ')) || t('verification.emptyValue')
    );
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('verification.before', { value: formatValues(before) })}
      </AppText>
      <AppText color="success">{t('verification.after', { value: formatValues(after) })}</AppText>
    </>
  );
}

export function ProfileChanges({
  title,
  changes,
}: {
  title: string;
  changes: ProfileReview['changes'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (!changes?.length) return null;
  return (
    <Card>
      <SectionTitle title={title} />
      {changes.map((change) => (
        <Column key={change.field} accessible>
          <AppText variant="label">{t(`profile.fields.${change.field}`)}</AppText>
          {change.field === 'photo' || change.field === 'certificate' ? (
            <FileChange {...change} />
          ) : (
            <ValueChange {...change} />
          )}
        </Column>
      ))}
    </Card>
  );
}
