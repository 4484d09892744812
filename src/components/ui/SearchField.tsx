import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { FONTS, RADII, SPACING } from '../../constants/theme';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, useKeyboardAppearance, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text after a pause in typing. To clear the field, change its `key`. */
  onSearch: (text: string) => void;
  /** Called by the keyboard's Search key, after `onSearch`. */
  onSubmit?: (text: string) => void;
  defaultText?: string;
  /** Disables typing while offline. Text that was typed stays, and can be cleared. */
  needsConnection?: boolean;
  /** `header` sits on the gradient; `inset` sits on a surface. */
  variant?: 'header' | 'inset';
  autoFocus?: boolean;
  maxLength?: number;
  trailing?: ReactNode;
}

/** Holds the typed text itself, so that a keystroke does not render the screen's list. */
export function SearchField({
  variant = 'header',
  defaultText = '',
  maxLength = MAX_SEARCH_LENGTH,
  ...props
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardAppearance = useKeyboardAppearance();
  const { colors } = useTheme();
  const [text, setText] = useState(defaultText);
  const searchText = text.trim();
  const isBlocked = !useIsOnline() && Boolean(props.needsConnection);
  const isDimmed = isBlocked && variant === 'header';
  const hintColor = isDimmed ? colors.onHeaderSecondary : colors.textSecondary;

  useDebouncedSearch(searchText, props.onSearch);

  function submitSearch(): void {
    props.onSearch(searchText);
    props.onSubmit?.(searchText);
  }

  return (
    <Row style={[styles.pill, variant === 'inset' && styles.inset, isDimmed && styles.dimmed]}>
      <Icon name="search-outline" color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        aria-disabled={isBlocked}
        editable={!isBlocked}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitSearch}
        placeholder={isBlocked ? t('common.offline') : props.placeholder}
        placeholderTextColor={hintColor}
        autoFocus={props.autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={keyboardAppearance}
        maxLength={maxLength}
        maxFontSizeMultiplier={1.4}
        style={[styles.input, isBlocked && { color: hintColor }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color={hintColor}
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
      {!isBlocked && props.trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    gap: 0,
    paddingLeft: SPACING.lg,
    paddingRight: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  inset: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.inset },
  dimmed: { backgroundColor: colors.headerControl },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
