import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { HISTORY_KEY, SETTINGS_KEY, WHEELS_KEY } from '../../store/storedDocuments';

const DOCUMENT_NAMES = {
  [WHEELS_KEY]: 'wheels',
  [HISTORY_KEY]: 'spins',
  [SETTINGS_KEY]: 'settings',
};

function RecoveryScreen(emptyStateProps) {
  // The failure can precede the first screen, which would otherwise hide the splash.
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Screen>
  );
}

export function LoadFailureScreen({ onRetry }) {
  return (
    <RecoveryScreen
      icon="folder-open-outline"
      title="Couldn’t open your wheels"
      message="Nothing was changed or deleted. Try again, and if it keeps happening, update Huespin or restart your phone."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function CorruptDataScreen({ corruptKeys, onContinue }) {
  const names = corruptKeys.map((key) => DOCUMENT_NAMES[key]).join(' and ');
  return (
    <RecoveryScreen
      icon="bandage-outline"
      title="Some data couldn’t be read"
      message={`Your saved ${names} were damaged, so Huespin reset them. A copy of the damaged data is kept on this device.`}
      action={{ label: 'Continue', onPress: onContinue }}
    />
  );
}

export function RenderFailureScreen({ resetErrorBoundary }) {
  return (
    <RecoveryScreen
      icon="construct-outline"
      title="Something went wrong"
      message="Your saved wheels and history are safe."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
