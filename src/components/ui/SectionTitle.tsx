import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <Row wrap style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
