import type { ComponentProps, ReactElement } from 'react';

import { QueryPlaceholder } from '../ui/QueryPlaceholder';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TopBar } from './TopBar';

interface PlaceholderScreenProps extends ComponentProps<typeof QueryPlaceholder> {
  title: string;
}

/** A stacked screen whose query has no data: its offline, loading or error state. */
export function PlaceholderScreen({
  title,
  ...placeholderProps
}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollBody>
        <QueryPlaceholder {...placeholderProps} />
      </ScrollBody>
    </Screen>
  );
}
