import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {LANGUAGES, type LanguageId} from '@core/content/languages';
import {classifyQuery, MAX_QUERY_LENGTH} from '@core/search/limits';
import type {SearchScope} from '@core/search/records';
import {
  SegmentedControl,
  createChoices,
} from '@shared/components/SegmentedControl';
import {IconButton} from '@shared/components/IconButton';
import {LanguageChips} from '@shared/components/LanguageChips';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {StatusMessage} from '@shared/components/StatusMessage';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {ChipStrip} from '../components/ChipStrip';
import {RecentQueries} from '../components/RecentQueries';
import {SearchField} from '../components/SearchField';
import {SearchResults} from '../components/SearchResults';
import {useSearch} from '../hooks/useSearch';

const SCOPE_CHOICES = createChoices<SearchScope>(STRINGS.search.scopes);

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const [language, setLanguage] = useState<LanguageId | null>(null);
  const [showsLanguages, setShowsLanguages] = useState(false);
  const answer = useSearch(text, {scope, language});
  const queryKind = classifyQuery(text);

  function chooseScope(chosenScope: SearchScope): void {
    setScope(chosenScope);
    setShowsLanguages(chosenScope === 'implementations');
  }

  function renderContent(): ReactElement | null {
    if (queryKind === 'too-long') {
      return (
        <ScrollView>
          <StatusMessage
            icon="scissors"
            title={STRINGS.search.tooLongTitle}
            message={STRINGS.search.tooLong(MAX_QUERY_LENGTH)}
          />
        </ScrollView>
      );
    }
    if (queryKind === 'too-short') {
      return <RecentQueries onSelect={setText} />;
    }
    if (!answer || classifyQuery(answer.query) !== 'valid') {
      return null;
    }
    // The key starts each new list of results from its top.
    return (
      <SearchResults
        key={[answer.query, answer.scope, answer.language].join()}
        answer={answer}
      />
    );
  }

  const languageButton = (
    <IconButton
      name="filter"
      size={18}
      color={language ? 'primary' : 'text'}
      label={STRINGS.search.languageFilterLabel(
        language ? LANGUAGES[language].name : STRINGS.search.anyLanguage,
      )}
      aria-expanded={showsLanguages}
      onPress={() => setShowsLanguages(!showsLanguages)}
    />
  );
  return (
    <ScreenFrame
      kind="tab"
      title={STRINGS.tabs.Search}
      actions={scope !== 'articles' && languageButton}>
      <View style={[layoutStyles.listItem, styles.controls]}>
        <SearchField text={text} onChange={setText} />
        <SegmentedControl
          choices={SCOPE_CHOICES}
          value={scope}
          onChange={chooseScope}
        />
        {showsLanguages && (
          <ChipStrip>
            <LanguageChips
              noneLabel={STRINGS.search.anyLanguage}
              value={language}
              onChange={setLanguage}
            />
          </ChipStrip>
        )}
      </View>
      {renderContent()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
