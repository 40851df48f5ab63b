import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {heights, radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {Text} from './Text';

const SHOWN_MS = 4000;

const [ToastProvider, useToast] =
  createRequiredContext<(text: string) => void>('Toast');
export {useToast};

/** Shows passing messages under the header, clear of every screen's main action. */
export function ToastHost({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + heights.mainButton + spacing.tight;
  const [toast, setToast] = useState<{text: string} | null>(null);
  const show = useCallback((text: string) => setToast({text}), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastProvider value={show}>
      {children}
      {toast && (
        <View style={[styles.toast, {top}]}>
          <Text role="status" variant="strong" color={colors.onFill} centered>
            {toast.text}
          </Text>
        </View>
      )}
    </ToastProvider>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.floating,
    pointerEvents: 'none',
  },
}));
