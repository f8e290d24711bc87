import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PanelSwitch } from './PanelSwitch';
import { Button } from '../../src/components/Button';
import { SectionLabel } from '../../src/components/SectionLabel';
import { deviceEnvironment } from '../../src/services/deviceEnvironment';
import { RADII } from '../../src/theme/tokens';
import { WatchApp } from '../../watch/WatchApp';
import { createFakeCrown } from '../fakeWatch';
import { createMemoryStorage } from '../memoryStorage';

const crown = createFakeCrown();
// An unpaired watch has never received a wheel.
const unpairedEnvironment = { ...deviceEnvironment, storage: createMemoryStorage() };

/** The real watch app on the fake link, with its switches and crown. */
export function WatchSimulator({ linkPair: { watchEnd, switches } }) {
  const { isPaired, isReachable } = useStore(switches);
  const [isRound, setIsRound] = useState(true);
  const [isSmall, setIsSmall] = useState(false);
  const screenSize = isSmall ? 192 : 227;
  const borderRadius = isRound ? RADII.pill : RADII.sheet;

  return (
    <>
      <SectionLabel title="Watch" />
      <View testID="watch-case" style={[styles.watchCase, { borderRadius: borderRadius + 10 }]}>
        <View style={[styles.screen, { width: screenSize, height: screenSize, borderRadius }]}>
          <WatchApp
            key={isPaired ? 'paired' : 'unpaired'}
            environment={isPaired ? deviceEnvironment : unpairedEnvironment}
            watchLink={watchEnd}
            crown={crown}
            screenSize={screenSize}
          />
        </View>
      </View>
      <Button
        label="Turn the crown"
        variant="secondary"
        size="compact"
        onPress={() => crown.rotateCrown(1)}
        style={styles.crownButton}
      />
      <PanelSwitch
        label="Paired"
        value={isPaired}
        onChange={(isOn) => switches.setState({ isPaired: isOn })}
      />
      <PanelSwitch
        label="Reachable"
        value={isReachable}
        onChange={(isOn) => switches.setState({ isReachable: isOn })}
      />
      <PanelSwitch label="Round screen" value={isRound} onChange={setIsRound} />
      <PanelSwitch label="Small screen" value={isSmall} onChange={setIsSmall} />
    </>
  );
}

const styles = StyleSheet.create({
  watchCase: { alignSelf: 'center', padding: 10, backgroundColor: '#3A3F4B' },
  screen: { overflow: 'hidden' },
  crownButton: { marginTop: 16, marginBottom: 8 },
});
