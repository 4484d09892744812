import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  pending: 'time-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** An inline banner. With `onPress`, the whole banner is a button. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  onPress,
}: NoticeProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  const banner = (
    <Surface mode="flat" elevation={0} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <Row fill>
        <Column fill>
          {title ? (
            <AppText variant="label" style={{ color: text }}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" style={{ color: text }}>
            {message}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color={text} />}
      </Row>
    </Surface>
  );
  if (!onPress) return banner;
  return (
    <Touchable label={[title, message].filter(Boolean).join(', ')} onPress={onPress}>
      {banner}
    </Touchable>
  );
}

/** Shows and announces a failed write's message. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const message = useErrorMessage(error);
  useAnnouncement(message);
  return message ? <Notice tone="error" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
});
