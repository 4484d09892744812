import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.line} />
      <AppText variant="tag" color="primary">
        {t('conversation.unreadDivider')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  line: { flex: 1, height: 1, backgroundColor: colors.primary },
}));
