import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Inline} from './layout';
import {Text} from './Text';

/** A few labelled figures side by side. */
export function Stats({
  stats,
}: {
  stats: {label: string; value: string}[];
}): ReactElement {
  return (
    <Inline style={styles.stats}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="caption" centered>
            {label}
          </Text>
          <Text variant="cardTitle" centered>
            {value}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  stats: {flexWrap: 'wrap', alignItems: 'flex-start'},
  stat: {flexGrow: 1},
});
