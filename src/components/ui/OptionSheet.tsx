import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

const INDICATOR_ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export interface Option<Id extends string = string> {
  id: Id;
  label: string;
}

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...props} aria-checked={isSelected}>
      <Row gap="md">
        <Icon
          name={INDICATOR_ICONS[props.role][isSelected ? 'on' : 'off']}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
        <AppText>{props.label}</AppText>
      </Row>
    </Touchable>
  );
}

export interface OptionSheetProps<Id extends string> {
  title: string;
  options: readonly Option<Id>[];
  selectedIds: readonly Id[];
  /** With the default of 1, a tap chooses and closes. */
  maxCount?: number;
  /** Options that match the search text although their labels do not contain it. */
  suggestedIds?: readonly string[];
  onSearch?: (searchText: string) => void;
  onChange: (selectedIds: Id[]) => void;
  onClose: () => void;
}

export function OptionSheet<Id extends string>({
  title,
  options,
  selectedIds,
  maxCount = 1,
  suggestedIds = [],
  onSearch,
  onChange,
  onClose,
}: OptionSheetProps<Id>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMultiple = maxCount > 1;
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  // Ids are English words, so a Latin keyboard also finds a Hindi label.
  const matches = options.filter(
    ({ id, label }) =>
      suggestedIds.includes(id) ||
      `${label} ${id}`.toLowerCase().includes(searchText.toLowerCase()),
  );

  function searchOptions(text: string): void {
    setSearchText(text);
    onSearch?.(text);
  }

  function toggleOption(id: Id): void {
    if (isMultiple) {
      onChange(
        selectedIds.includes(id)
          ? selectedIds.filter((other) => other !== id)
          : [...selectedIds, id],
      );
    } else {
      onChange([id]);
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall={isSearchable}
      header={
        isSearchable && (
          <SearchField variant="inset" placeholder={t('common.search')} onSearch={searchOptions} />
        )
      }
      footer={
        isMultiple && (
          <Row>
            <Button variant="tonal" label={t('common.clear')} onPress={() => onChange([])} />
            <Button fill label={t('common.done')} onPress={onClose} />
          </Row>
        )
      }
    >
      <Column>
        {matches.map(({ id, label }) => (
          <OptionRow
            key={id}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            isSelected={selectedIds.includes(id)}
            disabled={isMultiple && selectedIds.length >= maxCount && !selectedIds.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
        {matches.length === 0 && <AppText color="textSecondary">{t('common.noOptions')}</AppText>}
      </Column>
    </Sheet>
  );
}
