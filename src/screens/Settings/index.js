import { I18nManager, ScrollView, StyleSheet, View } from 'react-native';

import { AboutDataSheet } from './components/AboutDataSheet';
import { RecentColorsRow } from './components/RecentColorsRow';
import { SettingRow } from './components/SettingRow';
import { SwitchRow } from './components/SwitchRow';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useSheet } from '../../components/sheet/SheetContext';
import { WheelThumbnail } from '../../components/wheel/WheelThumbnail';
import appInfo from '../../constants/appInfo.json';
import { LUCKY_COLOR_CONTENT } from '../../domain/wheel';
import { selectAreEffectsOn } from '../../store/selectors';
import { useAppActions, useAppSelector } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeProvider';
import { CONTENT_COLUMN, LARGE_TEXT_MAX_SCALE } from '../../theme/tokens';

export function SettingsScreen() {
  const settings = useAppSelector((state) => state.settings);
  const areEffectsOn = useAppSelector(selectAreEffectsOn);
  const { updateSettings } = useAppActions();
  const { openSheet } = useSheet();
  const { isDark } = useTheme();
  const isOffForReduceMotion = settings.effects === null && !areEffectsOn;

  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle="Make it feel like yours" />
      <ScrollView contentContainerStyle={CONTENT_COLUMN}>
        <SectionLabel title="Look" style={styles.firstSection} />
        <SettingRow isFirst icon="contrast" title="Appearance" description="Follows system">
          <AppText variant="secondary" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {isDark ? 'Dark' : 'Light'}
          </AppText>
        </SettingRow>
        <SwitchRow
          isLast
          icon="color-palette-outline"
          title="Theme sync"
          description="Tint the app with your result"
          isOn={settings.themeSync}
          onChange={(themeSync) => updateSettings({ themeSync })}
        />

        <SectionLabel title="Feel" />
        <SwitchRow
          isFirst
          icon="sparkles-outline"
          title="Effects"
          description={
            isOffForReduceMotion ? 'Off because motion is reduced' : 'Ring burst and confetti'
          }
          isOn={areEffectsOn}
          onChange={(effects) => updateSettings({ effects })}
        />
        <SwitchRow
          isLast
          icon="pulse-outline"
          title="Haptics"
          description="Feel the wheel tick"
          isOn={settings.haptics}
          onChange={(haptics) => updateSettings({ haptics })}
        />

        <SectionLabel title="Data" />
        <RecentColorsRow />
        <SettingRow
          isLast
          icon="shield-checkmark-outline"
          title="About data: stays on device"
          description="No account and no tracking"
          onPress={() => openSheet(<AboutDataSheet />)}
        >
          <Icon name={I18nManager.isRTL ? 'chevron-back' : 'chevron-forward'} size={18} />
        </SettingRow>

        <View style={styles.footer}>
          <WheelThumbnail options={LUCKY_COLOR_CONTENT.options} size={34} />
          <AppText variant="secondary">{`${appInfo.name} ${appInfo.version}`}</AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstSection: { paddingTop: 4 },
  footer: { alignItems: 'center', gap: 6, paddingVertical: 28 },
});
