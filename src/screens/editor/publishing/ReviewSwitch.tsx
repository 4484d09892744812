import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/ListRow';

interface ReviewSwitchProps {
  value: boolean;
  onChange: (awaitingReview: boolean) => void;
}

export function ReviewSwitch({ value, onChange }: ReviewSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('blogs.awaitingReview')}
        subtitle={t('blogs.editorial.awaitingReviewHint')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
