import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSaveSettings, useSettings } from '../../data/useSettings';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { Row, SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AuthorSheet } from './AuthorSheet';
import { TileServerSheet } from './TileServerSheet';

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const save = useSaveSettings();
  const [sheet, setSheet] = useState<'author' | 'server' | null>(null);
  return (
    <Screen title="Settings" back="/">
      <Card>
        <Row
          label="Your name"
          detail={settings.author || 'Not set. It signs your changes.'}
          onPress={() => setSheet('author')}
        />
        <Row
          label="Species list"
          detail="Your own names and codes, language, import"
          onPress={() => router.push('/species')}
        />
        <Row
          label="Location"
          detail="Whether the app may use the GPS"
          onPress={() => router.push('/permissions')}
        />
      </Card>
      <Card>
        <SwitchRow
          label="Online map tiles"
          detail="For projects with no basemap. The server sees which area the map shows. Off draws a grid."
          value={settings.onlineTiles}
          onChange={(onlineTiles) => save({ onlineTiles })}
        />
        <Row
          label="Tile server"
          detail={settings.tileAddress.split('/')[2] ?? 'OpenStreetMap'}
          onPress={() => setSheet('server')}
        />
        <SwitchRow
          label="Keep the screen awake"
          detail="During a transect, as it always is in a watch. It uses more battery."
          value={settings.keepAwake}
          onChange={(keepAwake) => save({ keepAwake })}
        />
        <Choices
          label="Buzz during a timed flight, every"
          options={[10, 15, 20, 30, 60, 0]}
          nameOf={(seconds) => (seconds ? `${seconds} s` : 'never')}
          value={settings.buzzSeconds}
          onChange={(buzzSeconds) => save({ buzzSeconds })}
        />
      </Card>
      <Card title="Your findings stay here">
        <Text tone="muted">
          There is no account, cloud backup or analytics. A lost device takes its records with it, so back up
          often.
        </Text>
      </Card>
      {sheet === 'author' && <AuthorSheet author={settings.author} onClose={() => setSheet(null)} />}
      {sheet === 'server' && <TileServerSheet settings={settings} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
