import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Act } from '../../services/acts/types';
import { formatDate } from '../../utils/formatDate';
import { Notice } from '../ui/Notice';

export function RepealBanner({ act }: { act: Act }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (act.status !== 'repealed') return null;

  const { repealedOn, replacedBy, replacedByActId } = act;
  const sentences = [
    replacedBy && t('acts.replacedBy', { title: replacedBy }),
    t('acts.earlierCases'),
  ];

  function openReplacement(): void {
    navigation.dispatch(
      StackActions.push('ActContents', { actId: replacedByActId, actTitle: replacedBy }),
    );
  }

  return (
    <Notice
      tone="warning"
      title={
        repealedOn
          ? t('acts.repealedOnTitle', { date: formatDate(repealedOn) })
          : t('acts.repealedTitle')
      }
      message={sentences.filter(Boolean).join(' ')}
      onPress={replacedByActId ? openReplacement : undefined}
    />
  );
}
