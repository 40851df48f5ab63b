import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing, themedStyles, type Tone} from '@/shared/theme';
import type {Icon} from './icons';
import {IconTile} from './IconTile';
import {Inline} from './layout';
import {Text} from './Text';

export {BottomSheetFlatList as SheetList} from '@gorhom/bottom-sheet';

// The sheet library passes Reanimated dependency lists, which it warns about on every use.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const TALL = ['90%'];

export interface SheetProps extends PropsWithChildren {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** For a `SheetList`, which scrolls by itself. Other sheets fit their content. */
  tall?: boolean;
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** When the keyboard shortens a sheet, this keeps its end in view, where the field and the buttons are. */
function Scrolling({children}: PropsWithChildren): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const height = useRef(0);

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.height < height.current) {
      scroller.current?.scrollToEnd({animated: false});
    }
    height.current = layout.height;
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}>
      {children}
    </BottomSheetScrollView>
  );
}

/** Open for as long as it is rendered and its screen is in front. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  icon,
  tone,
  title,
  tall,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);

  const content = (
    <View
      style={[
        styles.content,
        tall && styles.tall,
        {paddingBottom: insets.bottom + spacing.gutter},
      ]}>
      <Inline style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
      </Inline>
      {children}
    </View>
  );

  return (
    <Portal>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.overlay]}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          topInset={insets.top}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}>
          {tall ? content : <Scrolling>{content}</Scrolling>}
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles(colors => ({
  overlay: {overflow: 'hidden'},
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {width: 60, height: 5, backgroundColor: colors.border},
  content: {gap: spacing.gap, paddingHorizontal: spacing.gutter},
  tall: {flex: 1},
  heading: {gap: spacing.gap},
}));
