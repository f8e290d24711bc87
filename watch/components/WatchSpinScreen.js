import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { WatchResult } from './WatchResult';
import { WatchText } from './WatchText';
import { Icon } from '../../src/components/Icon';
import { SpinningWheel } from '../../src/components/wheel/SpinningWheel';
import { useStoreSpin } from '../../src/components/wheel/useStoreSpin';
import { estimateWidthEm } from '../../src/domain/labelLayout';
import { useAppActions, useAppSelector } from '../../src/store/StoreContext';
import { createTurnDetector } from '../crown';

// Fractions of the screen's size, chosen so that nothing leaves a round screen.
const NAME_WIDTH = 0.52;
const NAME_BOTTOM = 0.2;
const WHEEL_TOP = 0.245;
const WHEEL_DIAMETER = 0.72;

const NAME_FONT_SIZE = 14;
const LONG_NAME_FONT_SIZE = 10;

function WheelName({ name, screenSize }) {
  const width = NAME_WIDTH * screenSize;
  const fittingFontSize = Math.min(NAME_FONT_SIZE, width / estimateWidthEm(name));
  return (
    <View style={[styles.name, { width, height: NAME_BOTTOM * screenSize }]}>
      <WatchText
        fontSize={Math.max(LONG_NAME_FONT_SIZE, fittingFontSize)}
        numberOfLines={2}
        allowFontScaling={false}
      >
        {name}
      </WatchText>
    </View>
  );
}

export function WatchSpinScreen({ crown, screenSize }) {
  // A wheel that arrives mid-spin shows from the next spin.
  const wheel = useAppSelector((state) => state.spin.wheel ?? state.wheel);
  const pendingCount = useAppSelector((state) => state.outbox.length);
  const { startSpin } = useAppActions();
  const { spin, motion, spinWheel } = useStoreSpin(wheel, { hasHaptics: true });
  const syncStatus = pendingCount > 0 ? `${pendingCount} waiting to sync` : undefined;

  useEffect(
    () => crown.subscribeToRotation(createTurnDetector((direction) => startSpin({ direction }))),
    [crown, startSpin],
  );

  return (
    <Pressable
      testID="watch-spin"
      role="button"
      aria-label={spin.record ? `${spin.record.optionLabel}. Spin again` : `Spin ${wheel.name}`}
      aria-valuetext={syncStatus}
      disabled={spin.phase === 'spinning'}
      onPress={spinWheel}
      style={styles.screen}
    >
      <View style={[styles.face, { width: screenSize, height: screenSize }]}>
        <WheelName name={wheel.name} screenSize={screenSize} />
        <View style={[styles.wheel, { top: WHEEL_TOP * screenSize }]}>
          <SpinningWheel
            options={wheel.options}
            size={Math.round(WHEEL_DIAMETER * screenSize)}
            restDegrees={spin.restDegrees}
            isResultShown={spin.phase === 'revealing'}
            motion={motion}
          />
        </View>
        {pendingCount > 0 && (
          <View style={styles.pendingCount}>
            <Icon name="sync" size={13} />
            <WatchText fontSize={11} isNumeric>
              {pendingCount}
            </WatchText>
          </View>
        )}
      </View>
      {spin.record && (
        <WatchResult record={spin.record} syncStatus={syncStatus} screenSize={screenSize} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  face: { alignItems: 'center' },
  name: { justifyContent: 'flex-end' },
  wheel: { position: 'absolute' },
  pendingCount: { position: 'absolute', top: '30%', end: '7%', alignItems: 'center' },
});
