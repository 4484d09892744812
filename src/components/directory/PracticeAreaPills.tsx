import type { ReactElement } from 'react';

import { useReferenceLabel } from '../../hooks/useReferenceData';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

interface PracticeAreaPillsProps {
  areaIds: string[];
  /** The areas beyond it are shown as a count. */
  maxCount?: number;
}

export function PracticeAreaPills({
  areaIds,
  maxCount = Infinity,
}: PracticeAreaPillsProps): ReactElement | null {
  const getLabel = useReferenceLabel();
  const labels = areaIds.map((id) => getLabel('practiceAreas', id)).filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <Row wrap>
      {labels.slice(0, maxCount).map((label) => (
        <Pill key={label} label={label} />
      ))}
      {labels.length > maxCount && <Pill label={`+${labels.length - maxCount}`} />}
    </Row>
  );
}
