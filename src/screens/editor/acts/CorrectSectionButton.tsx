import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { useAccount } from '../../../hooks/useAuth';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Act } from '../../../services/acts/types';

interface CorrectSectionButtonProps {
  actId: string;
  sectionId: string;
  unitName: Act['unitName'];
}

/** Opens a published section for correction. Renders nothing unless the account is an editor. */
export function CorrectSectionButton(target: CorrectSectionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const account = useAccount();
  if (!account?.isEditor) return null;
  return (
    <IconButton
      icon="create-outline"
      variant="tinted"
      label={t(`editorActs.${target.unitName}.edit`)}
      disabled={!isOnline}
      onPress={() => navigation.navigate('EditorSection', { ...target, isEdition: false })}
    />
  );
}
