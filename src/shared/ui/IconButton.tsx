import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii} from '@/shared/theme';
import type {Icon} from './icons';
import {Touchable} from './Touchable';
import {useSinglePress} from './useSinglePress';

interface Props {
  icon: Icon;
  label: string;
  color: string;
  fill?: string;
  onPress(): void;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  color,
  fill,
  onPress,
}: Props): ReactElement {
  const {press, resting} = useSinglePress(onPress);
  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={resting}
      style={[styles.button, {backgroundColor: fill}]}>
      <ButtonIcon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radii.small},
});
