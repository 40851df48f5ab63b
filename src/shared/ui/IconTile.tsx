import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type Tone} from '@/shared/theme';
import type {Icon} from './icons';

interface Props {
  icon: Icon;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({
  icon: TileIcon,
  tone = 'neutral',
  large,
}: Props): ReactElement {
  const {fill, text} = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, large && styles.large, {backgroundColor: fill}]}>
      <TileIcon size={large ? 32 : 20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  large: {width: 72, height: 72, borderRadius: radii.section},
});
