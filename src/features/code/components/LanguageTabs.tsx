import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, type LayoutChangeEvent} from 'react-native';
import {LANGUAGES, type LanguageId} from '@core/content/languages';
import {AppText} from '@shared/components/AppText';
import {Touchable} from '@shared/components/Touchable';
import {SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

interface LanguageTabsProps {
  languages: LanguageId[];
  selected: LanguageId;
  onSelect: (language: LanguageId) => void;
}

/** Leaves the tabs before the selected one partly visible. */
const SCROLL_MARGIN = 120;

export function LanguageTabs({
  languages,
  selected,
  onSelect,
}: LanguageTabsProps): ReactElement {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);

  function revealIfSelected(
    language: LanguageId,
    event: LayoutChangeEvent,
  ): void {
    if (language === selected) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, event.nativeEvent.layout.x - SCROLL_MARGIN),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.tabs, {borderColor: colors.border}]}>
      {languages.map(language => {
        const isSelected = language === selected;
        return (
          <Touchable
            key={language}
            role="tab"
            aria-selected={isSelected}
            style={[
              styles.tab,
              {borderColor: isSelected ? colors.primary : colors.card},
            ]}
            onLayout={event => revealIfSelected(language, event)}
            onPress={() => onSelect(language)}>
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}>
              {LANGUAGES[language].name}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 3,
  },
});
