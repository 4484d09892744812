import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

/** A line of secondary text on a card. Renders nothing for empty `text`. */
export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} />
      <AppText variant="caption" color="textSecondary" numberOfLines={3}>
        {text}
      </AppText>
    </Row>
  );
}
