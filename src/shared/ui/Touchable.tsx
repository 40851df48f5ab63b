import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {heights} from '@/shared/theme';

interface Props extends Omit<PressableProps, 'style' | 'aria-label'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({label, style, ...props}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: heights.touch,
    minHeight: heights.touch,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.7},
});
