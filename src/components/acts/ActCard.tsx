import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsActSaved } from '../../hooks/useActs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import type { ActListing } from '../../stores/savedActStore';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { SaveActButton } from './SaveActButton';

export function ActCard({ act }: { act: ActListing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isSaved = useIsActSaved(act.id);
  const isOnline = useIsOnline();
  const isRepealed = act.status === 'repealed';
  const details = [
    t(`acts.unitCount.${act.unitName}`, { count: act.sectionCount }),
    isRepealed && t('acts.status.repealed'),
    isSaved && t('acts.saved'),
  ];

  return (
    <RowGroup>
      <Row>
        <Column fill>
          <ListRow
            leading={<IconTile text={String(act.year)} tone={isRepealed ? 'warning' : 'primary'} />}
            title={act.name}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={isSaved && <Icon name="cloud-done-outline" color={colors.success} />}
            actionIcon={isSaved || isOnline ? null : 'cloud-offline-outline'}
            disabled={!isSaved && !isOnline}
            onPress={() => navigation.navigate('ActContents', { actId: act.id })}
          />
        </Column>
        {!isSaved && isOnline && <SaveActButton act={act} />}
      </Row>
    </RowGroup>
  );
}
