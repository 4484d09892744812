import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TopBar } from '../../../components/layout/TopBar';
import { StateCard } from '../../../components/ui/StateCard';
import type { Act } from '../../../services/acts/types';

/** Shown when a bookmark or link names a section or schedule that the act no longer has. */
export function MissingText({ act }: { act: Act }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar title={act.name} />
      <ScrollBody>
        <StateCard
          tone="neutral"
          icon="document-outline"
          title={t('acts.missingTitle')}
          message={t('acts.missingMessage')}
          action={{
            label: t('acts.contents'),
            onPress: () =>
              navigation.dispatch(StackActions.replace('ActContents', { actId: act.id })),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
