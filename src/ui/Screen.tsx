import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout as shared } from './layout';
import { IconButton } from './Button';
import { Hint, Text } from './Text';
import { COLUMN_WIDTH, space, themedStyles } from './theme';

/** A page that was opened by its address has nothing behind it, so it goes to its parent. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Takes the title's place. */
  header?: ReactNode;
  /** The parent screen. With none there is no Back button. */
  back?: Href;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Under the header. */
  tabs?: ReactNode;
  /** The main actions, laid out in a row at the bottom. */
  footer?: ReactNode;
  /** `scroll` is a padded, scrolling column; `column` is for a list that scrolls itself; `fill` for a map. */
  layout?: 'scroll' | 'column' | 'fill';
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  header,
  back,
  actions,
  tabs,
  footer,
  layout = 'scroll',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = layout !== 'fill' && styles.column;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={[styles.header, column]}>
          {back ? (
            <IconButton icon="back" label="Back" onPress={() => goBack(back)} />
          ) : (
            <View style={styles.indent} />
          )}
          {header ?? (
            <View style={shared.fill}>
              <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {subtitle ? (
                <Hint numberOfLines={1} maxFontSizeMultiplier={1.5}>
                  {subtitle}
                </Hint>
              ) : null}
            </View>
          )}
          {actions}
        </View>
        <View style={column}>{tabs}</View>
      </View>
      <View
        role="main"
        style={[
          shared.fill,
          layout === 'column' && column,
          !footer && layout !== 'fill' && { paddingBottom: insets.bottom },
        ]}
      >
        {layout === 'scroll' ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, column]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.bottom, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footer, styles.column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.paper },

  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  top: { backgroundColor: theme.surface, borderBottomWidth: 1, borderColor: theme.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  indent: { width: space.lg },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  bottom: { backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.line },
  footer: { flexDirection: 'row', gap: 10, padding: space.md },
}));
