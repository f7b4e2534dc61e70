import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { radius, space, themedStyles } from './theme';

/** A swipe to the left asks to delete, and the row springs back. Offer a button for it too. */
export function SwipeToDelete({
  onDelete,
  onSwiping,
  children,
}: {
  onDelete: () => void;
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      containerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash" tone="danger" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={() => row.current?.close()}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { borderRadius: radius.card, backgroundColor: theme.dangerGround },
  bin: { justifyContent: 'center', paddingHorizontal: space.xl + space.sm },
}));
