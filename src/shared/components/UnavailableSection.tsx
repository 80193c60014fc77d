import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArticleReference} from '@core/user/records';
import {STRINGS} from '../text/strings';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Disclosure} from './Disclosure';
import {IconButton} from './IconButton';
import {layoutStyles} from './layoutStyles';

interface UnavailableSectionProps<Item> {
  /** All of a list's items; the section shows the unavailable ones. */
  items: Item[];
  describeItem: (item: Item) => string;
  onDelete: (item: Item) => void;
}

export function UnavailableSection<
  Item extends ArticleReference & {id: string},
>({
  items,
  describeItem,
  onDelete,
}: UnavailableSectionProps<Item>): ReactElement | null {
  const unavailableItems = items.filter(item => !item.isAvailable);
  if (unavailableItems.length === 0) {
    return null;
  }
  return (
    <Disclosure
      title={STRINGS.unavailable.heading(unavailableItems.length)}
      style={layoutStyles.listItem}>
      <AppText variant="secondary" color="textSecondary">
        {STRINGS.unavailable.explanation}
      </AppText>
      {unavailableItems.map(item => (
        <Card key={item.id} style={[layoutStyles.row, styles.item]}>
          <View style={layoutStyles.fill}>
            <AppText variant="strong">{item.title}</AppText>
            <AppText variant="secondary" color="textSecondary" selectable>
              {describeItem(item)}
            </AppText>
          </View>
          <IconButton
            name="trash-can"
            color="danger"
            label={STRINGS.common.deleteItem(item.title)}
            onPress={() => onDelete(item)}
          />
        </Card>
      ))}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  item: {marginTop: SPACING.md, paddingRight: SPACING.xs},
});
