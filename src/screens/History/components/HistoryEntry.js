import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { GroupedRow } from '../../../components/GroupedRow';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Swatch } from '../../../components/Swatch';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { LARGE_TEXT_MAX_SCALE } from '../../../theme/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** One spin. The first entry of a day has a `dayLabel`. */
export const HistoryEntry = memo(function HistoryEntry({
  record,
  timeLabel,
  dayLabel,
  isLastOfDay,
  onDelete,
}) {
  const { optionLabel, wheelName, colorHex } = record;
  const isFromWatch = record.source === 'watch';
  const handleDelete = () => onDelete(record);
  return (
    <Animated.View exiting={FadeOut.duration(160)}>
      {dayLabel && <SectionLabel title={dayLabel} />}
      <GroupedRow isFirst={Boolean(dayLabel)} isLast={isLastOfDay}>
        <SwipeToDelete onDelete={handleDelete}>
          <View
            testID="history-entry"
            accessible
            aria-label={`${optionLabel}, ${wheelName}, ${timeLabel}${isFromWatch ? ', from watch' : ''}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleDelete}
            style={styles.entry}
          >
            <Swatch testID="history-swatch" colorHex={colorHex} size={38} />
            <View style={styles.texts}>
              <AppText numberOfLines={2}>{optionLabel}</AppText>
              <AppText variant="secondary" numberOfLines={1}>
                {wheelName}
              </AppText>
            </View>
            <View style={styles.time}>
              {isFromWatch && <Icon testID="watch-icon" name="watch-outline" size={17} />}
              <AppText variant="secondary" isNumeric maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
                {timeLabel}
              </AppText>
            </View>
          </View>
        </SwipeToDelete>
      </GroupedRow>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
