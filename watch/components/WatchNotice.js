import { StyleSheet, View } from 'react-native';

import { WatchText } from './WatchText';
import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';

/** A full-screen message, with an optional `icon` and an optional `{ label, onPress }` action. */
export function WatchNotice({ icon, message, action }) {
  return (
    <View style={styles.notice}>
      {icon && <Icon name={icon} size={36} />}
      <WatchText fontSize={15} style={styles.message}>
        {message}
      </WatchText>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  message: { width: '80%' },
});
