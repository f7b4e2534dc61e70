import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { radius, space, target, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { filled: 'onAction', outline: 'action', plain: 'action', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

interface Props extends TouchableProps {
  kind?: keyof typeof TONES;
  /** For a screen's main actions. */
  large?: boolean;
  icon?: IconName;
}

export function Button({ kind = 'filled', large, icon, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.base, styles[kind], large && styles.large, style]}>
      {icon && <Icon name={icon} tone={TONES[kind]} size={20} />}
      <Text
        variant="heading"
        tone={TONES[kind]}
        maxFontSizeMultiplier={1.6}
        style={[styles.text, large && kind === 'filled' && styles.largeText]}
      >
        {rest.label}
      </Text>
    </Touchable>
  );
}

/** `raised` gives it a ground of its own, for use over a map. */
export function IconButton({
  icon,
  raised,
  tone,
  style,
  ...rest
}: TouchableProps & { icon: IconName; raised?: boolean; tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.icon, raised && styles.raised, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  filled: { backgroundColor: theme.action },
  outline: { backgroundColor: theme.surface, borderWidth: 2, borderColor: theme.action },
  danger: { backgroundColor: theme.surface, borderWidth: 2, borderColor: theme.danger },
  plain: { paddingHorizontal: space.sm },
  large: { minHeight: target.main },
  text: { flexShrink: 1, textAlign: 'center' },
  largeText: { fontSize: 18, lineHeight: 23 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  raised: { backgroundColor: theme.surface, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
}));
