import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, themedStyles} from '@/shared/theme';
import {Header, type HeaderProps} from './Header';
import {Fill} from './layout';

/** What every screen shows under its header. The app layer provides it. */
export const UnderHeader = createContext<ReactNode>(null);

interface Props extends HeaderProps, PropsWithChildren {
  /** The main action, kept at the bottom in reach of a thumb. */
  footer?: ReactNode;
  /** For content that scrolls by itself, or must not scroll. */
  fixed?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  footer,
  fixed,
  refreshControl,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const underHeader = useContext(UnderHeader);
  const clearOfHomeBar = {
    paddingBottom: useSafeAreaInsets().bottom + spacing.gap,
  };

  return (
    <View style={styles.screen}>
      <Header {...header} />
      {underHeader}
      {fixed ? (
        <Fill>{children}</Fill>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, gap: spacing.gap, padding: spacing.gutter},
  footer: {
    gap: spacing.tight,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
