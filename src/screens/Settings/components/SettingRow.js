import { StyleSheet, View } from 'react-native';

import { GroupedRow } from '../../../components/GroupedRow';
import { IconRow } from '../../../components/IconRow';
import { Touchable } from '../../../components/Touchable';

/** A row of Settings. With `onPress`, the whole row is the control. */
export function SettingRow({
  icon,
  title,
  description,
  isFirst,
  isLast,
  children,
  ...controlProps
}) {
  const content = (
    <IconRow icon={icon} title={title} description={description} style={styles.row}>
      {children}
    </IconRow>
  );
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      {controlProps.onPress ? (
        <Touchable aria-label={title} accessibilityHint={description} {...controlProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible>{content}</View>
      )}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
});
