import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';
import { Text } from './Text';
import { space } from './theme';

interface Props<Option> {
  label: string;
  /** Where the options speak for themselves. */
  hideLabel?: boolean;
  options: readonly Option[];
  value: Option | null | undefined;
  onChange: (option: Option) => void;
  nameOf?: (option: Option) => string;
}

/** One of a few, as chips. */
export function Choices<Option>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  nameOf = String,
}: Props<Option>): ReactElement {
  return (
    <View style={{ gap: space.xs }}>
      {!hideLabel && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <ChipRow label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const ENCODINGS = ['UTF-8', 'Windows-1252', 'Windows-1250', 'Windows-1251', 'Macintosh', 'UTF-16'];

export function EncodingChoices(props: Pick<Props<string>, 'value' | 'onChange'>): ReactElement {
  return <Choices label="Text encoding" options={ENCODINGS} {...props} />;
}
