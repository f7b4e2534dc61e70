import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bandForHeight, type HeightBand } from '../../domain/bands';
import { parseDecimal } from '../../domain/typedNumber';
import { layout } from '../../ui/layout';
import { NumberField } from '../../ui/TextField';
import { RemarkFields } from './RemarkFields';
import type { FormPart } from './useRecordForm';

export function DetailFields({
  values,
  errors,
  change,
  bands,
}: FormPart & { bands: HeightBand[] }): ReactElement {
  function changeHeight(heightM: string): void {
    const height = parseDecimal(heightM);
    const offered = bands.filter(({ retired }) => !retired);
    change(height === null ? { heightM } : { heightM, band: bandForHeight(offered, height) ?? null });
  }

  return (
    <>
      <View style={layout.row}>
        <NumberField
          label="Height (m)"
          value={values.heightM}
          onChangeText={changeHeight}
          error={errors.heightM}
        />
        <NumberField
          label="Distance (m)"
          value={values.distanceM}
          onChangeText={(distanceM) => change({ distanceM })}
          error={errors.distanceM}
        />
      </View>
      <RemarkFields values={values} change={change} />
    </>
  );
}
