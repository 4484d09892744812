import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import type { Advocate } from '../../../hooks/useAdvocates';
import { formatEnrolmentNumber } from '../../../utils/formatEnrolmentNumber';

function Fact({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="heading" isCentered selectable maxFontSizeMultiplier={1.4}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

export function FactsStrip({ advocate }: { advocate: Advocate }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap>
        <Fact
          value={t('directory.years', { count: advocate.yearsOfPractice })}
          label={t('directory.ofPractice')}
        />

        <Fact
          value={formatEnrolmentNumber(advocate.enrolmentNo)}
          label={t('directory.enrolmentNo')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1 } });
