import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {CompletionCheckbox} from '@shared/components/CompletionCheckbox';
import {Icon} from '@shared/components/Icon';
import {layoutStyles} from '@shared/components/layoutStyles';
import {Touchable} from '@shared/components/Touchable';
import {useContentQuery} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';

export function StageCard({articleIds}: {articleIds: string[]}): ReactElement {
  const navigation = useStackNavigation();
  const articles = useContentQuery(['summaries', articleIds], store =>
    store.getArticleSummaries(articleIds),
  );
  return (
    <Card style={styles.card}>
      {articles?.map(({id, title}) => (
        <View key={id} style={styles.article}>
          <CompletionCheckbox
            articleId={id}
            accessibilityLabel={STRINGS.path.markCompleted(title)}
          />
          <Touchable
            style={[layoutStyles.row, styles.link]}
            onPress={() => navigation.navigate('Article', {articleId: id})}>
            <AppText style={layoutStyles.fill}>{title}</AppText>
            <Icon name="chevron-right" size={13} color="textSecondary" />
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.xs, paddingLeft: SPACING.xs},
  article: {flexDirection: 'row'},
  link: {flex: 1, paddingVertical: SPACING.sm},
});
