import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileStatusPill } from '../../components/directory/ProfileStatusPill';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody, type ScrollBodyHandle } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useReferenceData } from '../../hooks/useReferenceData';
import { translatePresets } from '../../i18n/translatePresets';
import type { ScreenProps } from '../../navigation/types';
import { ContactFields } from './profile/ContactFields';
import { EnrolmentFields } from './profile/EnrolmentFields';
import { IntroductionFields } from './profile/IntroductionFields';
import { PracticeFields } from './profile/PracticeFields';
import type { FieldGroupProps } from './profile/types';
import { useProfileForm } from './profile/useProfileForm';

const FIELD_GROUPS = [
  { Fields: IntroductionFields, fieldNames: ['displayName', 'bio'] },
  { Fields: PracticeFields, fieldNames: ['practiceAreas', 'city', 'state', 'courts'] },
  { Fields: EnrolmentFields, fieldNames: ['barCouncil', 'enrolmentNo', 'enrolmentYear'] },
  { Fields: ContactFields, fieldNames: ['phone', 'officeEmail'] },
];

interface ProfileEditorProps extends Omit<FieldGroupProps, 'form'> {
  onSubmitted: () => void;
}

function ProfileEditor({ profile, referenceData, onSubmitted }: ProfileEditorProps): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<ScrollBodyHandle>(null);
  const groupOffsets = useRef<number[]>([]);
  const canSubmit = profile.status === 'draft' || profile.status === 'rejected';

  function scrollToFirstError(invalidNames: string[]): void {
    const groupIndex = FIELD_GROUPS.findIndex(({ fieldNames }) =>
      fieldNames.some((name) => invalidNames.includes(name)),
    );
    const offset = groupOffsets.current[groupIndex];
    if (offset !== undefined) bodyRef.current?.scrollToOffset(offset);
  }

  const { form, sendForm, error, pendingIntent } = useProfileForm(profile, {
    onSubmitted,
    onInvalid: scrollToFirstError,
  });

  return (
    <Screen>
      <TopBar
        title={t('profile.editorTitle')}
        actions={
          <View style={{ marginRight: SPACING.sm }}>
            <ProfileStatusPill status={profile.status} />
          </View>
        }
      />
      <ScrollBody ref={bodyRef}>
        {profile.rejectionReason ? (
          <Notice
            tone="error"
            title={t('profile.rejectionTitle')}
            message={translatePresets(profile.rejectionReason)}
          />
        ) : null}
        {FIELD_GROUPS.map(({ Fields }, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => {
              groupOffsets.current[index] = nativeEvent.layout.y;
            }}
          >
            <Fields form={form} profile={profile} referenceData={referenceData} />
          </View>
        ))}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} />
        <Row wrap>
          <Button
            fill
            needsConnection
            variant={canSubmit ? 'tonal' : 'primary'}
            label={t(canSubmit ? 'profile.saveDraft' : 'profile.saveChanges')}
            isLoading={pendingIntent === 'save'}
            disabled={pendingIntent === 'submit'}
            onPress={() => sendForm('save')}
          />
          {canSubmit && (
            <Button
              fill
              needsConnection
              label={t('profile.submit')}
              isLoading={pendingIntent === 'submit'}
              disabled={pendingIntent === 'save'}
              onPress={() => sendForm('submit')}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const referenceData = useReferenceData();

  if (!profile.data || !referenceData.data) {
    return (
      <PlaceholderScreen
        title={t('profile.editorTitle')}
        query={profile.data ? referenceData : profile}
      />
    );
  }
  return (
    <ProfileEditor
      profile={profile.data}
      referenceData={referenceData.data}
      onSubmitted={() => navigation.popTo('Visibility')}
    />
  );
}
