import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/shared/theme';
import type {Icon} from './icons';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: Icon;
  title: string;
  hint: string;
}

export function EmptyState({icon, title, hint, children}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} large />
      <Text variant="cardTitle" centered>
        {title}
      </Text>
      <Text variant="caption" centered>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
});
