import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';

/** A card's way onward, in line with its text. */
export function CardLink(props: ComponentProps<typeof Button>): ReactElement {
  return <Button kind="plain" {...props} style={styles.link} />;
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', margin: -space.sm } });
