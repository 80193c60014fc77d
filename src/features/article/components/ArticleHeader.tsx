import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {layoutStyles} from '@shared/components/layoutStyles';
import {PillButton} from '@shared/components/PillButton';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {useArticleContext} from '../hooks/useArticleContext';
import {Breadcrumbs} from './Breadcrumbs';
import {CostCard} from './CostCard';

export function ArticleHeader({children}: {children: ReactNode}): ReactElement {
  const navigation = useStackNavigation();
  const {
    id: articleId,
    title,
    breadcrumbs,
    costs,
    example,
    implementations,
  } = useArticleContext();
  const hasCode = implementations.length > 0;
  return (
    <View style={styles.header}>
      <View>
        <Breadcrumbs categories={breadcrumbs} />
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
      </View>
      {costs.length > 0 && <CostCard costs={costs} />}
      {(example || hasCode) && (
        <View style={layoutStyles.wrappingRow}>
          {example && (
            <PillButton
              icon="play"
              label={STRINGS.article.example}
              style={styles.action}
              onPress={() => navigation.navigate('Example', {articleId})}
            />
          )}
          {hasCode && (
            <PillButton
              icon="code"
              variant="tonal"
              label={STRINGS.article.code}
              style={styles.action}
              onPress={() => navigation.navigate('Code', {articleId})}
            />
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  title: {fontSize: 26, lineHeight: 32},
  action: {flexGrow: 1},
});
