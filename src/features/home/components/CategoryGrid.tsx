import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {TouchableCard} from '@shared/components/Card';
import type {IconName} from '@shared/components/Icon';
import {IconBadge} from '@shared/components/IconBadge';
import {useContentQuery} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';

// Fits the longest word of a title, and two columns on a 320-point screen.
const MIN_TILE_WIDTH = 136;

export function CategoryGrid(): ReactElement {
  const navigation = useStackNavigation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const children = useContentQuery(['children', null], store =>
    store.getCategoryChildren(null),
  );
  return (
    <View style={styles.grid}>
      {children?.categories.map(category => (
        <TouchableCard
          key={category.id}
          testID="category-tile"
          style={[styles.tile, {flexBasis}]}
          onPress={() =>
            navigation.navigate('Category', {categoryId: category.id})
          }>
          <IconBadge name={category.icon as IconName} />
          <View>
            <AppText variant="strong" style={styles.title}>
              {category.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {STRINGS.common.articleCount(category.articleCount)}
            </AppText>
          </View>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  tile: {flexGrow: 1, flexShrink: 1, padding: SPACING.md},
  title: {fontSize: 15, lineHeight: 20},
});
