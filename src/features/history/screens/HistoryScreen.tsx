import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@shared/components/AppText';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ListRow} from '@shared/components/ListRow';
import {MessageDialog} from '@shared/components/MessageDialog';
import {PillButton} from '@shared/components/PillButton';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {StatusMessage} from '@shared/components/StatusMessage';
import {UnavailableSection} from '@shared/components/UnavailableSection';
import {useHistory, useUserMutation} from '@shared/data/queries';
import {useStackNavigation} from '@shared/routes';
import {formatDate, formatTime} from '@shared/text/formatDate';
import {STRINGS} from '@shared/text/strings';
import {groupByDay, type HistoryRow} from '../groupByDay';
import {useStartOfToday} from '../hooks/useStartOfToday';

export function HistoryScreen(): ReactElement {
  const navigation = useStackNavigation();
  const history = useHistory();
  const today = useStartOfToday();
  const rows = useMemo(
    () => groupByDay(history?.filter(entry => entry.isAvailable) ?? [], today),
    [history, today],
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const clearHistory = useUserMutation('history', store =>
    store.clearHistory(),
  );
  const deleteEntry = useUserMutation('history', (store, id: string) =>
    store.deleteHistoryEntry(id),
  );

  function confirmClearing(): void {
    clearHistory.mutate();
    setIsConfirming(false);
  }

  function renderRow({item}: {item: HistoryRow}): ReactElement {
    if (typeof item === 'string') {
      return (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={layoutStyles.listItem}>
          {item}
        </AppText>
      );
    }
    return (
      <View testID="history-row" style={layoutStyles.listItem}>
        <ListRow
          icon="file-lines"
          title={item.title}
          subtitle={formatTime(item.visitedAt)}
          onPress={() =>
            navigation.navigate('Article', {
              articleId: item.articleId,
              resumesReading: true,
            })
          }
        />
      </View>
    );
  }

  const clearButton = (
    <IconButton
      name="trash-can"
      isOutlined
      label={STRINGS.history.clearAll}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <ScreenFrame
      kind="tab"
      title={STRINGS.tabs.History}
      actions={history?.length ? clearButton : null}>
      {history && (
        <FlashList
          testID="history-list"
          data={rows}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => typeof row}
          renderItem={renderRow}
          ListEmptyComponent={
            <StatusMessage
              icon="clock-rotate-left"
              title={STRINGS.history.emptyTitle}
              message={STRINGS.history.empty}
            />
          }
          ListFooterComponent={
            <UnavailableSection
              items={history}
              describeItem={entry => formatDate(entry.visitedAt)}
              onDelete={entry => deleteEntry.mutate(entry.id)}
            />
          }
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={layoutStyles.list}
        />
      )}
      {isConfirming && (
        <MessageDialog
          title={STRINGS.history.clearTitle}
          message={STRINGS.history.clearMessage}
          onDismiss={() => setIsConfirming(false)}>
          <PillButton
            variant="tonal"
            label={STRINGS.common.cancel}
            onPress={() => setIsConfirming(false)}
          />
          <PillButton
            variant="danger"
            label={STRINGS.history.clear}
            onPress={confirmClearing}
          />
        </MessageDialog>
      )}
    </ScreenFrame>
  );
}
