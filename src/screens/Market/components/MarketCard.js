import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CARD_CELL, CARD_THUMBNAIL_SIZE, CardFrame } from './CardFrame';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ColorStrip } from '../../../components/ColorStrip';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { describeWheel } from '../../../components/wheel/WheelSummary';
import { WheelThumbnail } from '../../../components/wheel/WheelThumbnail';
import { blendColors } from '../../../domain/color';
import { formatCompactCount } from '../../../domain/market';
import { formatCount } from '../../../domain/text';
import { listOptionColors } from '../../../domain/wheel';
import { useTheme } from '../../../theme/ThemeProvider';

export const MarketCard = memo(function MarketCard({ marketWheel }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { name, options, addCount, isOwner } = marketWheel;
  const description = `${describeWheel(marketWheel)}, added ${formatCount(addCount, 'time')}`;

  function openDetail() {
    Keyboard.dismiss();
    navigation.navigate('MarketDetail', { marketWheel });
  }

  return (
    <Touchable
      testID="market-card"
      aria-label={isOwner ? `${description}, yours` : description}
      onPress={openDetail}
      style={CARD_CELL}
    >
      <CardFrame
        coverColor={blendColors(colors.surface, options[0].colorHex, 0.2)}
        thumbnail={<WheelThumbnail options={options} size={CARD_THUMBNAIL_SIZE} />}
        strip={<ColorStrip colors={listOptionColors(options)} style={styles.strip} />}
        badge={isOwner && <Badge label="Yours" isProminent />}
      >
        <AppText testID="market-card-name" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" style={styles.detail}>
            {formatCount(options.length, 'option')}
          </AppText>
          <View style={styles.addCount}>
            <Icon name="download-outline" size={14} color={colors.secondaryText} />
            <AppText variant="secondary" isNumeric style={styles.detail}>
              {formatCompactCount(addCount)}
            </AppText>
          </View>
        </View>
      </CardFrame>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { flex: 1 },
  name: { fontSize: 15 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  addCount: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  detail: { fontSize: 13 },
});
