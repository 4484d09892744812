import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { RepealBanner } from '../../../components/acts/RepealBanner';
import { SectionNotice } from '../../../components/acts/SectionNotice';
import { useIsActWithdrawn, WithdrawnActNotice } from '../../../components/acts/WithdrawnActNotice';
import { SPACING } from '../../../constants/theme';
import type { Act, ActSection } from '../../../services/acts/types';

interface ReaderNoticesProps {
  act: Act;
  notice?: ActSection['notice'];
  ref: Ref<View>;
}

/** Warns that a text may not be the law today. Without a warning, `ref` stays null. */
export function ReaderNotices({
  act,
  notice = null,
  ref,
}: ReaderNoticesProps): ReactElement | null {
  const isWithdrawn = useIsActWithdrawn(act.id);
  if (!notice && !isWithdrawn && act.status !== 'repealed') return null;
  return (
    <View ref={ref} style={{ gap: SPACING.md }}>
      <SectionNotice notice={notice} />
      <WithdrawnActNotice actId={act.id} />
      <RepealBanner act={act} />
    </View>
  );
}
