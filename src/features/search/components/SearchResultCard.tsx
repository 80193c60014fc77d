import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LANGUAGES, type LanguageId} from '@core/content/languages';
import type {SearchResult} from '@core/search/records';
import {findMatches} from '@core/search/findMatches';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {IconBadge} from '@shared/components/IconBadge';
import {layoutStyles} from '@shared/components/layoutStyles';
import {Touchable} from '@shared/components/Touchable';
import {useContentQuery} from '@shared/data/queries';
import {useSettings} from '@shared/data/SettingsProvider';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {ChipStrip} from './ChipStrip';
import {HighlightedText} from './HighlightedText';

interface SearchResultCardProps {
  result: SearchResult;
  stems: string[];
  onOpen: (result: SearchResult) => void;
}

function moveToFront(
  languages: LanguageId[],
  preferred: LanguageId | null,
): LanguageId[] {
  return [
    ...languages.filter(id => id === preferred),
    ...languages.filter(id => id !== preferred),
  ];
}

export function SearchResultCard({
  result,
  stems,
  onOpen,
}: SearchResultCardProps): ReactElement {
  const colors = useColors();
  const languages = moveToFront(
    result.languages,
    useSettings().preferredLanguage,
  );
  const target = {...result, languages};
  const snippet = useContentQuery(['snippet', target, stems], store =>
    store.getSnippet(target, stems),
  );
  const isCode = result.docType === 'implementation';
  const showsChips = languages.length > (isCode ? 1 : 0);
  return (
    <View style={layoutStyles.listItem}>
      <Card
        testID="search-result"
        style={[styles.card, showsChips && styles.cardWithChips]}>
        <Touchable style={styles.main} onPress={() => onOpen(target)}>
          <IconBadge name={isCode ? 'code' : 'file-lines'} size={36} />
          <View style={styles.texts}>
            <HighlightedText
              variant="strong"
              text={result.title}
              matches={findMatches(result.title, stems)}
            />
            {isCode && (
              <AppText variant="caption" color="primary">
                {LANGUAGES[languages[0]].name}
              </AppText>
            )}
            <HighlightedText
              variant={isCode ? 'code' : 'secondary'}
              color="textSecondary"
              numberOfLines={isCode ? 2 : 5}
              text={snippet?.text ?? ''}
              matches={snippet?.matches ?? []}
              style={styles.snippet}
            />
          </View>
        </Touchable>
        {showsChips && (
          <ChipStrip key={result.articleId}>
            {languages.map(id => (
              <Touchable
                key={id}
                aria-label={STRINGS.search.codeResult(
                  result.title,
                  LANGUAGES[id].name,
                )}
                style={styles.chipTarget}
                onPress={() =>
                  onOpen({
                    ...result,
                    docType: 'implementation',
                    languages: [id],
                  })
                }>
                <View
                  style={[styles.chip, {backgroundColor: colors.primaryTint}]}>
                  <AppText variant="caption" color="primary">
                    {LANGUAGES[id].name}
                  </AppText>
                </View>
              </Touchable>
            ))}
          </ChipStrip>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.md},
  cardWithChips: {paddingBottom: SPACING.xs},
  main: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1, gap: 2},
  // Two lines, so that rows barely move when their snippets arrive.
  snippet: {minHeight: 40},
  chipTarget: {justifyContent: 'center'},
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
