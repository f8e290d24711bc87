import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { DeleteWheelSheet } from './DeleteWheelSheet';
import { WheelMenuSheet } from './WheelMenuSheet';
import { Badge } from '../../../components/Badge';
import { GroupedRow } from '../../../components/GroupedRow';
import { Icon } from '../../../components/Icon';
import { useSheet } from '../../../components/sheet/SheetContext';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { Touchable } from '../../../components/Touchable';
import { useWheelCommands } from '../../../components/useWheelCommands';
import { describeWheel, WheelSummary } from '../../../components/wheel/WheelSummary';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const WheelRow = memo(function WheelRow({ wheel, isCurrent }) {
  const { openSheet } = useSheet();
  const { openInEditor } = useWheelCommands();
  const confirmDelete = () => openSheet(<DeleteWheelSheet wheel={wheel} />);
  const badges = [
    isCurrent && { label: 'Current', isProminent: true },
    wheel.publishedMarketId && { label: 'Published' },
    wheel.sourceMarketId && { label: 'From Market' },
  ].filter(Boolean);

  return (
    <Animated.View testID="wheel-row" exiting={FadeOut.duration(160)} style={styles.card}>
      <GroupedRow isFirst isLast>
        <SwipeToDelete onDelete={confirmDelete}>
          <View style={styles.row}>
            <Touchable
              aria-label={[describeWheel(wheel), ...badges.map(({ label }) => label)].join(', ')}
              accessibilityHint="Opens the editor"
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={confirmDelete}
              onPress={() => openInEditor(wheel.id)}
              style={styles.summary}
            >
              <WheelSummary wheel={wheel}>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </WheelSummary>
            </Touchable>
            <Touchable
              aria-label={`Menu for ${wheel.name}`}
              onPress={() => openSheet(<WheelMenuSheet wheel={wheel} isCurrent={isCurrent} />)}
              style={styles.menuButton}
            >
              <Icon name="ellipsis-horizontal" />
            </Touchable>
          </View>
        </SwipeToDelete>
      </GroupedRow>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  row: { flexDirection: 'row' },
  summary: { flex: 1, padding: 14, paddingEnd: 0 },
  menuButton: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
