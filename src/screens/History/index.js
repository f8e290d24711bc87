import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { HistoryEntry } from './components/HistoryEntry';
import { useDateFormatters } from './useDateFormatters';
import { Button } from '../../components/Button';
import { ColorStrip } from '../../components/ColorStrip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useSheet } from '../../components/sheet/SheetContext';
import { hideToast, showToast } from '../../components/Toast';
import { markDayGroups, MAX_HISTORY_LENGTH } from '../../domain/history';
import { useAppActions, useAppSelector } from '../../store/StoreContext';
import { CONTENT_COLUMN, GUTTER, RADII } from '../../theme/tokens';

function getSubtitle(recordCount) {
  if (recordCount === 0) return `Your last ${MAX_HISTORY_LENGTH} spins are kept here`;
  return recordCount === 1 ? 'Your last spin' : `Your last ${recordCount} spins`;
}

export function HistoryScreen({ navigation }) {
  const history = useAppSelector((state) => state.history);
  const { clearHistory, deleteRecord, restoreRecord } = useAppActions();
  const { openSheet } = useSheet();
  const { formatDay, formatTime } = useDateFormatters();
  const entries = useMemo(() => markDayGroups(history), [history]);
  const hasRecords = history.length > 0;

  const deleteWithUndo = useCallback(
    (record) => {
      deleteRecord(record.id);
      showToast('Spin deleted', {
        action: { label: 'Undo', onPress: () => restoreRecord(record) },
      });
    },
    [deleteRecord, restoreRecord],
  );

  function confirmClearHistory() {
    hideToast();
    openSheet(
      <ConfirmSheet
        title="Clear all history?"
        message="Every spin will be removed. Your wheels stay as they are. This can’t be undone."
        confirmLabel="Clear all"
        onConfirm={clearHistory}
      />,
    );
  }

  const renderEntry = ({ item: { record, isFirstOfDay, isLastOfDay } }) => (
    <HistoryEntry
      record={record}
      timeLabel={formatTime(record.spunAt)}
      dayLabel={isFirstOfDay ? formatDay(record.spunAt) : null}
      isLastOfDay={isLastOfDay}
      onDelete={deleteWithUndo}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={getSubtitle(history.length)}>
        {hasRecords && (
          <Button
            label="Clear all"
            variant="surface"
            size="compact"
            onPress={confirmClearHistory}
          />
        )}
      </ScreenHeader>
      <Animated.FlatList
        data={entries}
        keyExtractor={({ record }) => record.id}
        renderItem={renderEntry}
        itemLayoutAnimation={LinearTransition}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasRecords ? (
            <ColorStrip colors={history.map(({ colorHex }) => colorHex)} style={styles.strip} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="No spins yet"
            message="Spin the wheel and your results will show up here."
            action={{ label: 'Go to Spin', onPress: () => navigation.navigate('Spin') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: GUTTER },
  strip: { height: 16, borderRadius: RADII.pill },
});
