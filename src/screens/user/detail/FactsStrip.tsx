import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import type { Advocate } from '../../../hooks/useAdvocates';
import { createThemedStyles } from '../../../hooks/useTheme';

function Fact({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={useStyles().fact}>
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
      <Row>
        <Fact
          value={t('directory.years', { count: advocate.yearsOfPractice })}
          label={t('directory.ofPractice')}
        />
        <View style={useStyles().divider} />
        <Fact value={advocate.enrolmentNo} label={t('directory.enrolmentNo')} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fact: { flexGrow: 1, flexShrink: 1 },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
}));
