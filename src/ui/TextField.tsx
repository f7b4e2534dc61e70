import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { radius, space, target, themedStyles, useTheme } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** Where the placeholder or the context names the field to the eye. */
  hideLabel?: boolean;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        autoComplete="off"
        placeholderTextColor={useTheme().muted}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

/** A number, sharing its row evenly with others. */
export function NumberField(props: Props): ReactElement {
  return <TextField inputMode="decimal" containerStyle={layout.fill} {...props} />;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? (
    <Text variant="small" tone="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

const useStyles = themedStyles((theme) => ({
  field: { gap: space.xs },
  input: {
    minHeight: target.min,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
    color: theme.ink,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  focused: { borderColor: theme.action, boxShadow: `inset 0 0 0 1px ${theme.action}` },
  invalid: { borderColor: theme.danger },
}));
