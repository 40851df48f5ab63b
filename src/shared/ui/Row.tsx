import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing, useTheme} from '@/shared/theme';
import {ChevronRightIcon} from './icons';
import {Inline} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

// With large text, `trailing` drops to a line of its own before words have to break.
const NARROWEST_TEXT = 96;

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
  const {fontScale} = useWindowDimensions();
  return (
    <Inline style={styles.row}>
      {leading}
      <View style={[styles.words, {flexBasis: NARROWEST_TEXT * fontScale}]}>
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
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

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.gap},
  words: {flexGrow: 1, flexShrink: 1},
});
