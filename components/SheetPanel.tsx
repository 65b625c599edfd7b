import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Outside, type OverlayProps } from './Overlay';
import { Text } from './Text';

export default function SheetPanel({ title, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <GestureHandlerRootView>
      <Outside onPress={onClose} />
      {/* The library's own container, background and handle each claim to be a slider. */}
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        topInset={insets.top + space.xl}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
            <View style={styles.titleLine}>
              <Text variant="heading" headingLevel={2} style={styles.title}>
                {title}
              </Text>
              <IconButton
                variant="tinted"
                icon="close-outline"
                label={t('close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.fieldEdge,
  },
  content: { gap: space.lg, paddingTop: space.xs, paddingHorizontal: space.gutter },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, minWidth: 0 },
}));
