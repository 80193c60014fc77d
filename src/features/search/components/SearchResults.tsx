import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MAX_RESULT_COUNT} from '@core/search/limits';
import {AppText} from '@shared/components/AppText';
import {layoutStyles} from '@shared/components/layoutStyles';
import {StatusMessage} from '@shared/components/StatusMessage';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {useOpenResult} from '../hooks/useOpenResult';
import type {SearchAnswer} from '../hooks/useSearch';
import {SearchResultCard} from './SearchResultCard';

function SuggestionHeader({suggestion}: {suggestion: string}): ReactElement {
  return (
    <View style={[layoutStyles.listItem, styles.suggestion]}>
      <AppText role="heading" variant="title">
        {STRINGS.search.noResults}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {STRINGS.search.noResultsTip}
      </AppText>
      <AppText variant="strong" color="primary">
        {STRINGS.search.suggestion(suggestion)}
      </AppText>
    </View>
  );
}

function CappedFooter(): ReactElement {
  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      style={[layoutStyles.listItem, layoutStyles.centeredText]}>
      {STRINGS.search.capped(MAX_RESULT_COUNT)}
    </AppText>
  );
}

export function SearchResults({answer}: {answer: SearchAnswer}): ReactElement {
  const openResult = useOpenResult(answer);
  if (answer.results.length === 0) {
    return (
      <ScrollView>
        <StatusMessage
          icon="magnifying-glass"
          title={STRINGS.search.noResults}
          message={STRINGS.search.noResultsTip}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      testID="search-results"
      data={answer.results}
      renderItem={({item}) => (
        <SearchResultCard
          result={item}
          stems={answer.stems}
          onOpen={openResult}
        />
      )}
      ListHeaderComponent={
        answer.suggestion === null ? null : (
          <SuggestionHeader suggestion={answer.suggestion} />
        )
      }
      ListFooterComponent={answer.isCapped ? CappedFooter : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: SPACING.xs},
  suggestion: {gap: SPACING.sm, paddingTop: SPACING.sm},
});
