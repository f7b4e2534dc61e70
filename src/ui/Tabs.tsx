import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

export function Tabs<Tab extends string>({
  tabs,
  value,
  onChange,
}: {
  tabs: readonly Tab[];
  value: Tab;
  onChange: (tab: Tab) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          label={tab}
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.chosen]}
        >
          <Text
            variant={tab === value ? 'heading' : 'body'}
            tone={tab === value ? 'action' : 'ink'}
            maxFontSizeMultiplier={1.4}
          >
            {tab}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', maxWidth: 400 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.action },
}));
