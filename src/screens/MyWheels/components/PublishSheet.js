import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconRow } from '../../../components/IconRow';
import { useSheetRequest } from '../../../components/market/useSheetRequest';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetActions } from '../../../components/sheet/SheetActions';
import { Swatch } from '../../../components/Swatch';
import { showToast } from '../../../components/Toast';
import { WheelSummary } from '../../../components/wheel/WheelSummary';
import { useAppActions } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const PUBLISH_TEXTS = {
  title: 'Publish to Market',
  notice: 'This wheel becomes public',
  button: 'Publish',
  success: 'Published to the Market',
};
const UPDATE_TEXTS = {
  title: 'Update in Market',
  notice: 'Your changes become public',
  button: 'Update',
  success: 'Updated in the Market',
};

export function PublishSheet({ wheel }) {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const { publishWheel } = useAppActions();
  const texts = wheel.publishedMarketId ? UPDATE_TEXTS : PUBLISH_TEXTS;
  const { isPending, submitRequest } = useSheetRequest({
    sendRequest: () => publishWheel(wheel),
    onSuccess() {
      // The wheel may now belong in any cached list.
      queryClient.resetQueries();
      showToast(texts.success);
    },
  });

  return (
    <Sheet
      title={texts.title}
      footer={<SheetActions label={texts.button} isBusy={isPending} onPress={submitRequest} />}
    >
      <View style={styles.content}>
        <WheelSummary wheel={wheel} />
        {/* Before the options, so that the notice shows without scrolling on a small phone. */}
        <IconRow
          icon="globe-outline"
          title={texts.notice}
          description="Anyone can see and copy its name and options. You can unpublish it at any time."
          style={[styles.notice, { borderColor: colors.border }]}
        />
        <View style={styles.options}>
          {wheel.options.map(({ id, label, colorHex }) => (
            <View key={id} style={[styles.option, { backgroundColor: colors.fill }]}>
              <Swatch colorHex={colorHex} size={18} />
              <AppText style={styles.label}>{label}</AppText>
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingTop: 4 },
  notice: { padding: 12, paddingVertical: 12, borderWidth: 1, borderRadius: RADII.card },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    padding: 8,
    paddingEnd: 13,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
