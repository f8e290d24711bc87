import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

/** `search` is the result of useSearchQuery. */
export function SearchField({ search }) {
  const { colors } = useTheme();
  return (
    <TextField
      aria-label="Search wheels"
      placeholder="Search wheels"
      value={search.input}
      error={search.error}
      onChangeText={search.changeInput}
      onSubmitEditing={search.submitInput}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color={colors.secondaryText} />}
      trailing={
        search.input !== '' && (
          <Touchable aria-label="Clear search" onPress={search.clearInput} style={styles.clear}>
            <Icon name="close-circle" color={colors.placeholderText} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
