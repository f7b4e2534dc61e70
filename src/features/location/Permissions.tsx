import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LocationAccess } from '../../domain/platform';
import { openLocationSettings } from '../../platform/location';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useGps } from './gpsState';

const EXPLANATIONS: Record<LocationAccess, { title: string; remedy: string }> = {
  granted: { title: 'Location is allowed', remedy: 'There is nothing to change.' },
  undecided: {
    title: 'Location has not been asked for',
    remedy: 'You will be asked when you start a transect.',
  },
  denied: { title: 'Location is denied', remedy: 'In settings, allow location while using the app.' },
  approximate: {
    title: 'Location is only approximate',
    remedy: 'Positions may be kilometres out. In settings, turn on precise location for the app.',
  },
  off: {
    title: 'Location is switched off',
    remedy: 'The device gives no position. In its settings, turn on location services.',
  },
};

/** Over the map, when something stops the GPS from doing its job. */
export function LocationNotice(): ReactElement | null {
  const access = useGps((state) => state.access);
  const fault = useGps((state) => state.fault);
  if (fault) return <Notice kind="error" message={fault} />;
  if (access === 'granted' || access === 'undecided') return null;
  return (
    <Notice
      message={`${EXPLANATIONS[access].title}. Long-press the map to place a bird.`}
      action={{ label: 'Fix', onPress: () => router.push('/permissions') }}
    />
  );
}

export function PermissionsScreen(): ReactElement {
  const access = useGps((state) => state.access);
  const { title, remedy } = EXPLANATIONS[access];
  return (
    <Screen title="Location" back="/">
      <Card title={title}>
        <Text>{remedy}</Text>
        {openLocationSettings ? (
          <Button large label="Open settings" onPress={() => openLocationSettings?.(access)} />
        ) : (
          <Text tone="muted">In a browser, this site’s settings are behind the icon beside its address.</Text>
        )}
      </Card>
      <Card title="Why the app needs it">
        <Text>
          Your position places each bird and draws the track. It is read only during a transect, or when you
          ask for it, and stays on this device.
        </Text>
      </Card>
      <Card title="Recording without it">
        <Text>
          Long-press the map where the bird was, or tap Add point, then Place bird, and type its coordinates.
          Such points are marked “manual”.
        </Text>
      </Card>
    </Screen>
  );
}
