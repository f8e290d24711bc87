import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlickableWheel } from './components/FlickableWheel';
import { RevealCard } from './components/RevealCard';
import { SpinControls } from './components/SpinControls';
import { WheelNameButton } from './components/WheelNameButton';
import { Celebration } from '../../components/effects/Celebration';
import { Screen } from '../../components/Screen';
import { hideToastWithMessage } from '../../components/Toast';
import { WHEEL_ERROR_MESSAGES } from '../../components/useWheelCommands';
import { POINTER_OVERHANG } from '../../components/wheel/SpinningWheel';
import { useStoreSpin } from '../../components/wheel/useStoreSpin';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { selectAreEffectsOn, selectCurrentWheel } from '../../store/selectors';
import { useAppActions, useAppSelector } from '../../store/StoreContext';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/tokens';

/** Returns the largest wheel that fits in `area`, with its center in screen coordinates. */
function fitWheel(area) {
  const maxHeight = (area.height - 8) / (1 + 2 * POINTER_OVERHANG);
  return {
    radius: Math.floor(Math.min(area.width - 2 * GUTTER, maxHeight, MAX_CONTENT_WIDTH) / 2),
    centerX: area.x + area.width / 2,
    centerY: area.y + area.height / 2,
  };
}

export function SpinScreen() {
  const wheel = useAppSelector(selectCurrentWheel);
  const hasHaptics = useAppSelector((state) => state.settings.haptics);
  const { spin, motion, spinWheel } = useStoreSpin(wheel, { hasHaptics });
  const celebration = useAppSelector((state) => state.celebration);
  const hasEffects = useAppSelector(selectAreEffectsOn);
  const { endCelebration, restWheel } = useAppActions();
  const isCompact = useIsCompactHeight();
  const [wheelFrame, setWheelFrame] = useState(null);

  useEffect(() => {
    if (spin.record) hideToastWithMessage(WHEEL_ERROR_MESSAGES.spinning);
  }, [spin.record]);

  function handleAreaLayout({ nativeEvent }) {
    const frame = fitWheel(nativeEvent.layout);
    // An inactive tab can report an empty layout, which must not unmount a spinning wheel.
    if (frame.radius > 0) setWheelFrame(frame);
  }

  return (
    <Screen>
      {celebration && wheelFrame && (
        <Celebration
          key={celebration.id}
          celebration={celebration}
          {...wheelFrame}
          onEnd={endCelebration}
        />
      )}
      <WheelNameButton wheel={wheel} isSpinning={spin.phase === 'spinning'} />
      <View testID="wheel-area" onLayout={handleAreaLayout} style={styles.wheelArea}>
        {wheelFrame && (
          <FlickableWheel
            wheel={wheel}
            spin={spin}
            size={2 * wheelFrame.radius}
            motion={motion}
            onSpin={spinWheel}
          />
        )}
      </View>
      <SpinControls
        phase={spin.phase}
        isLuckyColor={wheel.isBuiltIn}
        isCompact={isCompact}
        onSpin={spinWheel}
      />
      {spin.record && (
        <RevealCard
          record={spin.record}
          isLuckyColor={wheel.isBuiltIn}
          isCompact={isCompact}
          hasEffects={hasEffects}
          onClose={() => restWheel()}
          onSpinAgain={spinWheel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wheelArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
