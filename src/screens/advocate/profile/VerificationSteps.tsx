import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/theme';
import type { Profile } from '../../../hooks/useOwnProfile';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { translatePresets } from '../../../i18n/translatePresets';
import { formatDate } from '../../../utils/formatDate';

const STEP_MARKERS = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'time', tone: 'pending' },
  failed: { icon: 'close-circle', tone: 'error' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral' },
} as const;

interface Step {
  state: keyof typeof STEP_MARKERS;
  title: string;
  detail: string;
}

function getSubmissionStep({ submittedAt }: Profile, t: TFunction): Step {
  return submittedAt
    ? { state: 'done', title: t('profile.steps.submitDone'), detail: formatDate(submittedAt) }
    : {
        state: 'upcoming',
        title: t('profile.steps.submitTodo'),
        detail: t('profile.steps.submitTodoDetail'),
      };
}

function getReviewStep({ status, verifiedAt, rejectionReason }: Profile, t: TFunction): Step {
  if (rejectionReason)
    return {
      state: 'failed',
      title: t('profile.steps.checkRejected'),
      detail: translatePresets(rejectionReason),
    };
  if (verifiedAt)
    return { state: 'done', title: t('profile.steps.checkDone'), detail: formatDate(verifiedAt) };
  return {
    state: status === 'pending' ? 'waiting' : 'upcoming',
    title: t('profile.steps.check'),
    detail: t('profile.steps.checkDetail'),
  };
}

function getListingStep({ visible }: Profile, t: TFunction): Step {
  return visible
    ? {
        state: 'done',
        title: t('profile.steps.appearDone'),
        detail: t('profile.steps.appearDoneDetail'),
      }
    : {
        state: 'upcoming',
        title: t('profile.steps.appear'),
        detail: t('profile.steps.appearDetail'),
      };
}

export function VerificationSteps({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const steps = [
    getSubmissionStep(profile, t),
    getReviewStep(profile, t),
    getListingStep(profile, t),
  ];

  return (
    <Column>
      {steps.map(({ state, title, detail }, index) => {
        const { icon, tone } = STEP_MARKERS[state];
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={title} accessible gap="md" style={styles.step}>
            <Column style={styles.track}>
              <Icon name={icon} size={26} color={tones[tone].text} />
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column fill style={hasNextStep && styles.spaced}>
              <AppText variant="subheading">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: SPACING.lg },
}));
