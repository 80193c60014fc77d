import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Category} from '@core/content/records';
import {AppText} from '@shared/components/AppText';
import {Icon} from '@shared/components/Icon';
import {Touchable} from '@shared/components/Touchable';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';

export function Breadcrumbs({
  categories,
}: {
  categories: Category[];
}): ReactElement {
  const navigation = useStackNavigation();
  const links = [
    {
      title: STRINGS.tabs.Home,
      open: () => navigation.popTo('Tabs', {screen: 'Home'}),
    },
    ...categories.map(({id, title}) => ({
      title,
      open: () => navigation.push('Category', {categoryId: id}),
    })),
  ];
  return (
    <View
      role="navigation"
      aria-label={STRINGS.article.breadcrumbs}
      style={styles.path}>
      {links.map(({title, open}, index) => {
        const isLast = index === links.length - 1;
        return (
          <Touchable
            key={title}
            role="link"
            style={[styles.link, isLast && styles.shrinking]}
            onPress={open}>
            <AppText
              variant="caption"
              color="primary"
              maxFontSizeMultiplier={1.3}
              numberOfLines={2}
              style={styles.shrinking}>
              {title}
            </AppText>
            {!isLast && (
              <Icon name="chevron-right" size={9} color="textSecondary" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  path: {flexDirection: 'row'},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '45%',
    paddingRight: SPACING.sm,
  },
  shrinking: {flexShrink: 1},
});
