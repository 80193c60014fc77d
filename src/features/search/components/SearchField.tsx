import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {Card} from '@shared/components/Card';
import {Icon} from '@shared/components/Icon';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {STRINGS} from '@shared/text/strings';
import {FONTS} from '@shared/theme/fonts';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({text, onChange}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = text === '';
  const isScreenFocused = useIsFocused();

  // With text in the field, the reader has come back for the results.
  useEffect(() => {
    if (isScreenFocused && isEmpty) {
      inputRef.current?.focus();
    }
  }, [isScreenFocused, isEmpty]);

  return (
    <Card style={[layoutStyles.row, styles.field]}>
      <Icon name="magnifying-glass" size={16} color="primary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={STRINGS.search.fieldLabel}
        value={text}
        onChangeText={onChange}
        placeholder={STRINGS.search.placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, {color: colors.text}]}
      />
      {!isEmpty && (
        <IconButton
          name="xmark"
          size={18}
          color="textSecondary"
          label={STRINGS.search.clear}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingVertical: 0,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
