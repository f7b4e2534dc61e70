import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useSystemScreen } from '../platform/systemScreen';
import { layout } from './layout';

interface Props {
  'aria-label': string;
  'aria-hidden'?: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws a sheet or dialog over everything else, for as long as it is mounted. */
export function Cover(props: Props): ReactElement {
  if (Platform.OS === 'ios') return <WindowCover {...props} />;
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}

/**
 * On iOS a Modal is a presented view controller. A second one beside it never appears, and two nested ones that
 * close together can leave one stuck on screen. Plain views in the window stack freely, but they cover the system's
 * own screens too, so they step aside for those.
 */
function WindowCover({ onRequestClose, children }: Props): ReactElement {
  const aside = useSystemScreen();
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
      <View
        collapsable={false}
        accessibilityElementsHidden={aside}
        onAccessibilityEscape={onRequestClose}
        // No touch may reach whatever holds the sheet.
        onStartShouldSetResponder={() => true}
        style={[layout.fill, aside && styles.aside]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ aside: { opacity: 0, pointerEvents: 'none' } });
