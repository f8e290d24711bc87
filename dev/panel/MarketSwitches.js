import { useStore } from 'zustand';

import { PanelSwitch } from './PanelSwitch';
import { SectionLabel } from '../../src/components/SectionLabel';

const DELAY_MS = 3000;

export function MarketSwitches({ switches }) {
  const { delayMs, isTimingOut, errorKind } = useStore(switches);
  return (
    <>
      <SectionLabel title="Market" />
      <PanelSwitch
        label="Delay"
        value={delayMs > 0}
        onChange={(isOn) => switches.setState({ delayMs: isOn ? DELAY_MS : 0 })}
      />
      <PanelSwitch
        label="Timeout"
        value={isTimingOut}
        onChange={(isOn) => switches.setState({ isTimingOut: isOn })}
      />
      <PanelSwitch
        label="Connection error"
        value={errorKind === 'connection'}
        onChange={(isOn) => switches.setState({ errorKind: isOn ? 'connection' : null })}
      />
      <PanelSwitch
        label="Rate limit"
        value={errorKind === 'rateLimit'}
        onChange={(isOn) => switches.setState({ errorKind: isOn ? 'rateLimit' : null })}
      />
    </>
  );
}
