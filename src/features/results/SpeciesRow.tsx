import type { ComponentProps, ReactElement } from 'react';

import type { Activity } from '../../analysis/activity';
import { countOf } from '../../domain/numbers';
import { speciesName } from '../../domain/species/ref';
import { Row } from '../../ui/Row';

export function SpeciesRow({
  activity: { species, records, birds },
  ...rest
}: { activity: Activity } & Omit<ComponentProps<typeof Row>, 'label'>): ReactElement {
  return (
    <Row
      label={speciesName(species)}
      detail={`${countOf(records, 'record')} · ${countOf(birds, 'bird')}`}
      {...rest}
    />
  );
}
