import { StyleSheet, View } from 'react-native';

import { Wheel } from '../../../components/wheel/Wheel';
import { normalizeText, truncateText } from '../../../domain/text';
import { MAX_LABEL_LENGTH } from '../../../domain/wheel';
import { useDraftSelector } from '../draftStore';

export function DraftPreview({ size }) {
  const options = useDraftSelector((draft) => draft.options);
  const previewOptions = options.map(({ label, colorHex }) => ({
    label: truncateText(normalizeText(label), MAX_LABEL_LENGTH),
    colorHex,
  }));
  return (
    <View testID="draft-preview" style={styles.preview}>
      <Wheel options={previewOptions} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
