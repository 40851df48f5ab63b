import type {ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {typography, useTheme} from '@/shared/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  /** Captions are muted unless this says otherwise. */
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: Props): ReactElement {
  const {colors} = useTheme();
  const usualColor = variant === 'caption' ? colors.muted : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        styles.wrapping,
        {color: color ?? usualColor},
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
