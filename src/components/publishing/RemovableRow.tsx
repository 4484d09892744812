import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';

interface RemovableRowProps extends ComponentProps<typeof ListRow> {
  /** Names the item in the remove button's label, where `title` alone is ambiguous. */
  name?: string;
  removeIcon?: IconName;
  onRemove: () => unknown;
}

/** A ListRow beside a remove button. Screen readers cannot reach a button nested in another. */
export function RemovableRow({
  name,
  removeIcon = 'trash-outline',
  onRemove,
  ...rowProps
}: RemovableRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <Column fill>
        <ListRow actionIcon={null} {...rowProps} />
      </Column>
      <IconButton
        icon={removeIcon}
        color={colors.textSecondary}
        label={t('common.removeItem', { name: name ?? rowProps.title })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, marginRight: -SPACING.sm } });
