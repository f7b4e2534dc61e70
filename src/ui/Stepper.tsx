import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from './Button';
import { radius, themedStyles } from './theme';

interface Props {
  label: string;
  /** As typed. */
  value: string;
  min: number;
  max: number;
  invalid?: boolean;
  onChange: (value: string) => void;
}

const REPEAT_MS = 90;
/** After this many repeats a held button moves in tens. */
const SINGLE_STEPS = 20;

/** A whole number that can be typed, stepped, or run up and down by holding a button. */
export function Stepper({ label, value, min, max, invalid, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [held, setHeld] = useState(0);
  const step = (by: number): void =>
    onChange(String(Math.min(max, Math.max(min, (parseInt(value, 10) || 0) + by))));
  const repeat = useEffectEvent(step);

  useEffect(() => {
    if (held === 0) return;
    let repeats = 0;
    const timer = setInterval(() => repeat(++repeats > SINGLE_STEPS ? held * 10 : held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const stepping = (by: number) => ({
    onPress: () => step(by),
    delayLongPress: 400,
    onLongPress: () => setHeld(by),
    onPressOut: () => setHeld(0),
  });

  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <IconButton icon="minus" label="One fewer" {...stepping(-1)} />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton icon="plus" label="One more" {...stepping(1)} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.control, borderColor: theme.outline },
  invalid: { borderColor: theme.danger },
  input: { width: 54, padding: 0, textAlign: 'center', fontSize: 16, fontWeight: '700', color: theme.ink },
}));
