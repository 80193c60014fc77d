import {Fragment, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import type {IconName} from '@shared/components/Icon';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {MissingContent} from '@shared/components/MissingContent';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useContentQuery} from '@shared/data/queries';
import type {ScreenProps} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';

export function CategoryScreen({
  route,
  navigation,
}: ScreenProps<'Category'>): ReactElement {
  const {categoryId} = route.params;
  const category = useContentQuery(['category', categoryId], store =>
    store.getCategory(categoryId),
  );
  const children = useContentQuery(['children', categoryId], store =>
    store.getCategoryChildren(categoryId),
  );

  function renderArticles(parentId: string): ReactElement[] | undefined {
    return children?.articles
      .filter(article => article.categoryId === parentId)
      .map(article => (
        <ListRow
          key={article.id}
          icon="file-lines"
          title={article.title}
          subtitle={article.summary}
          subtitleLineCount={3}
          onPress={() =>
            navigation.navigate('Article', {articleId: article.id})
          }
        />
      ));
  }

  return (
    <ScreenFrame title={category?.title ?? ''}>
      {category === null && <MissingContent />}
      {category && (
        <ScrollView contentContainerStyle={layoutStyles.page}>
          <AppText color="textSecondary">{category.summary}</AppText>
          {children?.categories.map((subcategory, index) => (
            <Fragment key={subcategory.id}>
              <View style={index > 0 && styles.laterSubcategory}>
                <ListRow
                  icon={subcategory.icon as IconName}
                  isIconFilled
                  title={subcategory.title}
                  subtitle={STRINGS.common.articleCount(
                    subcategory.articleCount,
                  )}
                  onPress={() =>
                    navigation.push('Category', {categoryId: subcategory.id})
                  }
                />
              </View>
              {renderArticles(subcategory.id)}
            </Fragment>
          ))}
          {renderArticles(categoryId)}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  laterSubcategory: {marginTop: SPACING.xl},
});
