import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, useTheme} from '@/shared/theme';
import {ChevronRightIcon} from './icons';
import {Fill, Inline} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RowProps {
  title: string;
  caption?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({
  title,
  caption,
  leading,
  trailing,
}: RowProps): ReactElement {
  return (
    <Inline style={styles.row}>
      {leading}
      <Fill>
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Fill>
      {trailing}
    </Inline>
  );
}

interface LinkRowProps extends RowProps {
  caption: string;
  /** What `trailing` or `leading` shows, for a screen reader. */
  spokenState?: string;
  onPress(): void;
}

export function LinkRow({
  onPress,
  trailing,
  spokenState,
  ...row
}: LinkRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      label={[row.title, row.caption, spokenState].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Row
        {...row}
        trailing={
          trailing ?? <ChevronRightIcon size={20} color={colors.icon} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {gap: spacing.gap}});
