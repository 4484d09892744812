import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/ui/OptionSheet';
import type { AdvocateFilters } from '../../../hooks/useAdvocates';
import { useReferenceData } from '../../../hooks/useReferenceData';

interface StateSheetProps {
  onChoose: (state: AdvocateFilters['state']) => void;
  onClose: () => void;
}

export function StateSheet({ onChoose, onClose }: StateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('directory.state')}
      options={useReferenceData().data?.states ?? []}
      selectedIds={[]}
      onChange={([state]) => onChoose(state)}
      onClose={onClose}
    />
  );
}
