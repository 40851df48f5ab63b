import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {heights, radii, useTheme, type Tone} from '@/shared/theme';
import type {Icon} from './icons';
import {Inline} from './layout';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone | 'header';
  icon?: Icon;
}

export function Chip({
  label,
  tone = 'neutral',
  icon: ChipIcon,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {fill, text} =
    tone === 'header'
      ? {fill: colors.headerInset, text: colors.onFill}
      : colors.tones[tone];
  return (
    <Inline style={[styles.chip, {backgroundColor: fill}]}>
      {ChipIcon && <ChipIcon size={14} color={text} />}
      <Text variant="label" color={text} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: 4,
    minHeight: heights.chip,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
});
