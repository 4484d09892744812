import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormRow } from '../../../components/publishing/FormRow';
import { Card, Divider } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { SPACING } from '../../../constants/theme';
import type { FormFiles } from '../../../utils/groupFormFiles';

/** More than a card's corner radius and shadow together. */
const CARD_OVERFLOW = 40;

interface FormListItemProps {
  files: FormFiles;
  /** Set on the first form of a group. */
  groupTitle: string | undefined;
  isLastInGroup: boolean;
}

/**
 * One row of a group's card. Each row is its own list item, so that a long category stays
 * virtualised: the card overflows towards its neighbours and is clipped where it meets them.
 */
export function FormListItem({
  files,
  groupTitle,
  isLastInGroup,
}: FormListItemProps): ReactElement {
  return (
    <View style={styles.item}>
      {groupTitle ? <SectionTitle title={groupTitle} /> : null}
      <Card
        style={[
          styles.card,
          !groupTitle && styles.joinedAbove,
          !isLastInGroup && styles.joinedBelow,
        ]}
      >
        {!groupTitle && <Divider />}
        <FormRow files={files} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: SPACING.md,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  card: { gap: 0, marginBottom: SPACING.xl, paddingVertical: SPACING.xs },
  joinedAbove: { marginTop: -CARD_OVERFLOW, paddingTop: CARD_OVERFLOW },
  joinedBelow: { marginBottom: -CARD_OVERFLOW, paddingBottom: CARD_OVERFLOW },
});
