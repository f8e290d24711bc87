import { IconRow } from '../../../components/IconRow';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';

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
