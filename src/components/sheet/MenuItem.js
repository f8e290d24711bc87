import { useTheme } from '../../theme/ThemeProvider';
import { IconRow } from '../IconRow';
import { Touchable } from '../Touchable';

export function MenuItem({ icon, label, description, isDestructive = false, disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
    >
      <IconRow
        icon={icon}
        title={label}
        description={description}
        color={isDestructive ? colors.error : colors.text}
      />
    </Touchable>
  );
}
