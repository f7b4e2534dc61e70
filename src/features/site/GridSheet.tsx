import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { searchGrids, type Grid } from '../../domain/grids';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';

interface Props {
  epsg: number | undefined;
  /** Listed first. */
  likely?: Grid[];
  offers?: (grid: Grid) => boolean;
  onPick: (grid: Grid) => void;
  onClose: () => void;
}

export function GridSheet({ epsg, likely = [], offers = () => true, onPick, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchGrids(query).filter(offers);
  return (
    <Sheet title="Which grid?" scroll={false} onClose={onClose}>
      <View style={{ paddingHorizontal: space.md }}>
        <TextField label="Name or EPSG code" autoCorrect={false} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={[...new Set([...likely.filter((grid) => found.includes(grid)), ...found])]}
        keyExtractor={(grid) => String(grid.epsg)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.list}
        ListEmptyComponent={
          <EmptyState
            title="No such grid here"
            message="Convert the file to WGS84 in a GIS, such as QGIS, and import that."
          />
        }
        renderItem={({ item }) => (
          <RadioRow
            label={item.name}
            detail={`EPSG:${item.epsg}`}
            hint={likely.includes(item) ? 'Lands near the project' : undefined}
            selected={item.epsg === epsg}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
