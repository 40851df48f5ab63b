import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {heights, radii, spacing, useTheme, type Colors} from '@/shared/theme';
import type {Icon} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useSinglePress} from './useSinglePress';

type Variant = 'main' | 'plain' | 'accept' | 'destructive' | 'caution' | 'link';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: Icon;
  /** The smaller shape that sits on a card. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

function paint(colors: Colors): Record<Variant, {fill?: string; text: string}> {
  return {
    main: {fill: colors.main, text: colors.onFill},
    plain: {fill: colors.inset, text: colors.text},
    accept: {fill: colors.accept, text: colors.onFill},
    destructive: {fill: colors.destructive, text: colors.onFill},
    caution: colors.tones.danger,
    link: {text: colors.link},
  };
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon: ButtonIcon,
  compact,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {press, resting} = useSinglePress(onPress);
  const usual = paint(colors)[variant];
  const {fill, text} = disabled
    ? {fill: usual.fill && colors.inset, text: colors.muted}
    : usual;
  const isLink = variant === 'link';

  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled || busy || resting}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        isLink && styles.link,
        {backgroundColor: fill},
      ]}>
      {busy && <ActivityIndicator color={text} />}
      {!busy && ButtonIcon && <ButtonIcon size={20} color={text} />}
      <Text
        variant={compact || isLink ? 'strong' : 'button'}
        color={text}
        maxFontSizeMultiplier={1.5}
        centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minHeight: heights.mainButton,
    paddingHorizontal: spacing.gap,
    paddingVertical: 4,
    borderRadius: radii.card,
  },
  compact: {minHeight: heights.touch, borderRadius: radii.small},
  link: {minHeight: heights.touch, paddingHorizontal: 0},
});
