import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Row } from './Stack';

interface FieldCaptionProps {
  fieldLabel: string;
  error?: string;
  hint?: string;
  counter?: { count: number; limit: number };
}

/** The line under a field: its error or hint, and its character count. */
export function FieldCaption({
  fieldLabel,
  error,
  hint,
  counter,
}: FieldCaptionProps): ReactElement | null {
  useAnnouncement(error && `${fieldLabel}: ${error}`);
  if (!error && !hint && !counter) return null;
  return (
    <Row style={styles.row}>
      <AppText variant="caption" color={error ? 'error' : 'textSecondary'} style={styles.message}>
        {error ?? hint}
      </AppText>
      {counter ? (
        <AppText
          variant="caption"
          color={counter.count > counter.limit ? 'error' : 'textSecondary'}
        >
          {`${counter.count}/${counter.limit}`}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  message: { flex: 1 },
});
