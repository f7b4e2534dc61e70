import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DataProvider } from '../../data/DataProvider';
import { prepareMap } from '../../map/MapCanvas';
import { database } from '../../platform/database';
import { prepareForOffline, worksOffline } from '../../platform/offline';
import type { Database } from '../../store/database';
import { Layer } from '../../ui/Layer';
import { ThemeContext, themedStyles, useSystemTheme, useTheme } from '../../ui/theme';
import { TrackingController } from '../location';
import { DatabaseTrouble } from './Trouble';
import { useReturnToForm } from './useReturnToForm';

/** By then the first screen, which has no map, has been drawn, and the user is still reading it. */
const AFTER_LAUNCH_MS = 250;

export function AppShell(): ReactElement {
  return (
    <ThemeContext value={useSystemTheme()}>
      <App />
    </ThemeContext>
  );
}

function App(): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [opened, setOpened] = useState<Database | Error>();
  useEffect(() => {
    prepareForOffline();
    database().then(setOpened, setOpened);
    // On a first visit the signal may be gone a moment later.
    if (!worksOffline()) prepareMap();
  }, []);

  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar />
      {!opened ? (
        <ActivityIndicator aria-label="Opening your surveys" color={theme.action} style={styles.ground} />
      ) : 'write' in opened ? (
        <DataProvider db={opened}>
          <TrackingController />
          <Screens />
        </DataProvider>
      ) : (
        <DatabaseTrouble error={opened} />
      )}
    </GestureHandlerRootView>
  );
}

function Screens(): ReactElement {
  const styles = useStyles();
  const launched = useReturnToForm();
  useEffect(() => {
    if (!launched) return;
    const timer = setTimeout(() => prepareMap(), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [launched]);
  return (
    <Layer>
      <Stack screenOptions={{ headerShown: false, contentStyle: styles.ground }} />
    </Layer>
  );
}

const useStyles = themedStyles((theme) => ({ ground: { flex: 1, backgroundColor: theme.paper } }));
