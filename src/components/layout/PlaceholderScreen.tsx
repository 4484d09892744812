import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '../ui/QueryPlaceholder';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TopBar } from './TopBar';

interface PlaceholderScreenProps extends ComponentProps<typeof QueryPlaceholder> {
  title: string;
}

/** A stacked screen whose query has no data: its offline, loading or error state. */
export function PlaceholderScreen({
  title,
  ...placeholderProps
}: PlaceholderScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollBody>
        <QueryPlaceholder
          {...placeholderProps}
          notFoundAction={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
