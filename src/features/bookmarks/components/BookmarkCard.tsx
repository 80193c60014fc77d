import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Bookmark} from '@core/user/records';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {IconBadge} from '@shared/components/IconBadge';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {Touchable} from '@shared/components/Touchable';
import {useStackNavigation} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {describeBookmark, getBookmarkLanguage} from '../bookmarkLanguage';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onShowOptions: () => void;
}

/** Two lines of title and one of description, before the system's font scale. */
export const CARD_TEXT_HEIGHT = 64;

export function BookmarkCard({
  bookmark,
  onShowOptions,
}: BookmarkCardProps): ReactElement {
  const navigation = useStackNavigation();
  const {articleId, title} = bookmark;
  const language = getBookmarkLanguage(bookmark);
  return (
    <Card style={styles.card}>
      <Touchable
        style={[layoutStyles.row, styles.link]}
        onPress={() =>
          language
            ? navigation.navigate('Code', {articleId, language})
            : navigation.navigate('Article', {articleId})
        }>
        <IconBadge name={language ? 'code' : 'file-lines'} />
        <View style={layoutStyles.fill}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {describeBookmark(bookmark)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        name="ellipsis-vertical"
        color="textSecondary"
        label={STRINGS.bookmarks.options(title)}
        onPress={onShowOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, flexDirection: 'row', gap: 0, padding: 0},
  link: {flex: 1, paddingLeft: SPACING.md},
});
