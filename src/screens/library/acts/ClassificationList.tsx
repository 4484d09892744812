import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Disclosure } from '../../../components/ui/Disclosure';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import type { ActSection } from '../../../services/acts/types';

/** Says whether each offence of a section is bailable and cognizable, and which court tries it. */
export function ClassificationList({
  classifications = [],
}: Pick<ActSection, 'classifications'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (classifications.length === 0) return null;
  return (
    <Disclosure title={t('acts.classification')}>
      <Column>
        {classifications.map(({ actId, actTitle, scheduleIndex, paragraphIndex, ...row }) => (
          <ListRow
            key={paragraphIndex}
            title={`${row.provision}: ${row.bailability}`}
            subtitle={`${row.offence}\n${row.cognizability} · ${row.court}`}
            onPress={() =>
              navigation.navigate('ScheduleReader', {
                actId,
                actTitle,
                scheduleIndex,
                paragraphIndex,
              })
            }
          />
        ))}
      </Column>
      <AppText variant="caption" color="textSecondary">
        {t('acts.classificationHint')}
      </AppText>
    </Disclosure>
  );
}
