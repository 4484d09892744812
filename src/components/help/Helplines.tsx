import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { dialPhone } from '../../services/openExternalUrl';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const HELPLINES = {
  emergency: { number: '112', tone: 'error' },
  women: { number: '181', tone: 'pending' },
  children: { number: '1098', tone: 'warning' },
  mentalHealth: { number: '14416', tone: 'primary' },
  cyberFraud: { number: '1930', tone: 'info' },
  legalAid: { number: '15100', tone: 'success' },
} as const;

type HelplineId = keyof typeof HELPLINES;

/** A row that dials the helpline. */
export function HelplineRow({ id }: { id: HelplineId }): ReactElement {
  const { t } = useTranslation();
  const { number, tone } = HELPLINES[id];
  const { text, tint } = useTheme().tones[tone];
  const name = t(`help.helplines.${id}.name`);
  const numberTag = (
    <Row style={{ padding: SPACING.md, borderRadius: RADII.button, backgroundColor: tint }}>
      <Icon name="call" size={16} color={text} />
      <AppText variant="heading" maxFontSizeMultiplier={1.3} style={{ color: text }}>
        {number}
      </AppText>
    </Row>
  );
  return (
    <Touchable label={t('help.call', { number, name })} onPress={() => dialPhone(number)}>
      <ListRow title={name} subtitle={t(`help.helplines.${id}.detail`)} trailing={numberTag} />
    </Touchable>
  );
}

export function HelplineList(): ReactElement {
  return (
    <RowGroup>
      {(Object.keys(HELPLINES) as HelplineId[]).map((id) => (
        <HelplineRow key={id} id={id} />
      ))}
    </RowGroup>
  );
}
