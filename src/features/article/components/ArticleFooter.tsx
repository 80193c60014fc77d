import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {CompletionCheckbox} from '@shared/components/CompletionCheckbox';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {useStackNavigation} from '@shared/routes';
import {formatDate} from '@shared/text/formatDate';
import {STRINGS} from '@shared/text/strings';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {useArticleContext} from '../hooks/useArticleContext';
import {ImplementationList} from './ImplementationList';

export function ArticleFooter(): ReactElement {
  const navigation = useStackNavigation();
  const backgroundColor = useColors().page;
  const {id, implementations, previous, next, updatedAt} = useArticleContext();
  return (
    <>
      <ImplementationList implementations={implementations} />
      <View testID="article-footer" style={[styles.panel, {backgroundColor}]}>
        <CompletionCheckbox articleId={id}>
          <AppText variant="label" style={styles.checkboxLabel}>
            {STRINGS.article.completed}
          </AppText>
        </CompletionCheckbox>
        {next && (
          <ListRow
            icon="arrow-right"
            title={next.title}
            subtitle={STRINGS.article.next}
            onPress={() => navigation.push('Article', {articleId: next.id})}
          />
        )}
        {previous && (
          <ListRow
            icon="arrow-left"
            title={previous.title}
            subtitle={STRINGS.article.previous}
            onPress={() => navigation.push('Article', {articleId: previous.id})}
          />
        )}
      </View>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={layoutStyles.centeredText}>
        {STRINGS.article.updated(formatDate(updatedAt))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    marginTop: SPACING.lg,
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  checkboxLabel: {flexShrink: 1},
});
