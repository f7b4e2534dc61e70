import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { hideToast, showBanner, useOverlays } from './overlays';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** A phone gives each sheet a window of its own, which hides the rest already. */
export const HIDE_COVERED = Platform.OS === 'web';

/** The app itself, or one sheet. The top layer draws the banner, toast and dialog; screen readers skip the others. */
export function Layer({ sheetId, children }: { sheetId?: string; children: ReactNode }): ReactElement {
  const onTop = useOverlays(({ sheets }) => sheets.at(-1) === sheetId);
  const asking = useOverlays(({ question }) => question !== null);
  return (
    <View style={layout.fill}>
      <View style={layout.fill} aria-hidden={HIDE_COVERED && (asking || !onTop)}>
        {children}
        {onTop && <Messages />}
      </View>
      {onTop && <Dialog />}
    </View>
  );
}

function Messages(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useOverlays((overlays) => overlays.banner);
  const toast = useOverlays((overlays) => overlays.toast);
  return (
    <>
      {banner !== null && (
        <View style={[styles.strip, { top: insets.top + space.xs }]}>
          <Notice
            kind="error"
            message={banner}
            action={{ label: 'Dismiss', onPress: () => showBanner(null) }}
            style={styles.banner}
          />
        </View>
      )}
      {toast && (
        <View style={[styles.strip, { bottom: insets.bottom + 88 }]}>
          <View role="status" style={[styles.toast, !toast.action && styles.untouchable]}>
            <Text variant="small" tone="onToast" numberOfLines={2} style={layout.fill}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                label={toast.action.label}
                style={styles.toastAction}
                onPress={() => {
                  hideToast();
                  toast.action?.onPress();
                }}
              >
                <Text variant="heading" tone="toastAction">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 480, borderWidth: 1, borderColor: theme.danger },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: theme.toast,
  },
  untouchable: { pointerEvents: 'none' },
  toastAction: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
