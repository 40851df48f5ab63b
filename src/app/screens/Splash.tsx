import type {ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {themedStyles, useTheme} from '@/shared/theme';
import {Mark} from '@/shared/ui';

/** Carries on from the native splash while the saved state is read. */
export function Splash(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={useStyles().splash}>
      <StatusBar barStyle="light-content" />
      <Mark size={120} color={colors.onFill} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
