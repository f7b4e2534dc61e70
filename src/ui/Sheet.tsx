import { useId, useLayoutEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { IconButton } from './Button';
import { Cover } from './Cover';
import { HIDE_COVERED, Layer } from './Layer';
import { useOverlays } from './overlays';
import { Text } from './Text';
import { radius, space, themedStyles, useWide } from './theme';

interface Props {
  title: string;
  /** Takes the place of the title and the Close button. */
  header?: ReactNode;
  /** A row of buttons that stays in reach, above the keyboard too. */
  footer?: ReactNode;
  /** False where the content scrolls itself. The sheet then takes its full height. */
  scroll?: boolean;
  /** Takes a large screen's whole width, for a map to work on. */
  broad?: boolean;
  scrollRef?: Ref<ScrollView>;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. It appears at once: the bird will not wait. */
export function Sheet({
  title,
  header,
  footer,
  scroll = true,
  broad,
  scrollRef,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const id = useId();
  const covered = useOverlays(
    ({ sheets, question }) => question !== null || sheets.slice(0, -1).includes(id),
  );
  useLayoutEffect(() => {
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () => useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
  }, [id]);

  return (
    <Cover aria-label={title} aria-hidden={HIDE_COVERED && covered} onRequestClose={onClose}>
      <Layer sheetId={id}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, wide && styles.wideScrim, { paddingTop: insets.top + 40 }]}
        >
          <View
            style={[
              styles.sheet,
              !scroll && layout.fill,
              broad && styles.broad,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.header}>
              {header ?? (
                <>
                  <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </>
              )}
            </View>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                style={styles.scroll}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={layout.fill}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
          <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        </KeyboardAvoidingView>
      </Layer>
    </Cover>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: theme.scrim },
  wideScrim: { alignItems: 'flex-start', paddingHorizontal: space.lg },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.surface,
  },
  broad: { maxWidth: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: { flex: 1, marginVertical: space.sm },
  scroll: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  footer: { flexDirection: 'row', gap: 10, padding: space.md, paddingTop: space.sm },
}));
