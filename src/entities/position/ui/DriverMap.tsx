import {useCallback, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useServices} from '@/shared/runtime/runtime';
import type {MapMarker} from '@/shared/services';
import {spacing, themedStyles, useTheme} from '@/shared/theme';
import {Inline, Text} from '@/shared/ui';
import {MapPinOffIcon} from '@/shared/ui/icons';
import {useFix} from '../model/position';

const SHARE_OF_SCREEN = 0.2;

/** Runs from edge to edge at the top of a screen's padded content. */
export function DriverMap({markers}: {markers: MapMarker[]}): ReactElement {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const {MapView} = useServices();
  const fix = useFix();
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const [available, setAvailable] = useState(true);
  const giveUp = useCallback(() => setAvailable(false), []);

  if (!available) {
    return (
      <Inline style={[styles.map, styles.unavailable]}>
        <MapPinOffIcon size={18} color={colors.icon} />
        <Text variant="caption">{t('map.unavailable')}</Text>
      </Inline>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.label')}
      style={[styles.map, {height}]}>
      <ErrorBoundary fallback={null} onError={giveUp}>
        <MapView
          driver={fix}
          markers={markers}
          dark={dark}
          onUnavailable={giveUp}
        />
      </ErrorBoundary>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  map: {
    marginTop: -spacing.gutter,
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
    backgroundColor: colors.inset,
    // The map frames itself, so a drag on it scrolls the screen.
    pointerEvents: 'none',
  },
  unavailable: {justifyContent: 'center', padding: spacing.gutter},
}));
