import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TintedFill } from '../components/TintedFill';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { CONTENT_COLUMN, RADII } from '../theme/tokens';

// VoiceOver has no tab trait; it announces the buttons of a tab bar as tabs.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
const TAB_BAR_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

function TabButton({ title, iconName, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        {isSelected && (
          <TintedFill
            color={colors.accent}
            style={[styles.indicator, { borderColor: colors.accentOutline }]}
          />
        )}
        <Icon
          name={isSelected ? iconName : `${iconName}-outline`}
          size={21}
          color={isSelected ? colors.onAccent : colors.secondaryText}
        />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? colors.text : colors.secondaryText}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <TintedFill color={colors.surface} style={[styles.fill, { borderColor: colors.border }]} />
      <View testID="tab-bar" accessibilityRole={TAB_BAR_ROLE} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              title={title}
              iconName={iconName}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  iconArea: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: { borderWidth: 1, borderRadius: RADII.pill },
  title: { fontSize: 11 },
});
