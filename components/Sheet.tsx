import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** As tall as its content, which scrolls past the screen's height. It rises with the keyboard. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <Overlay isOpen={isOpen} title={title} onClose={onClose}>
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
    </Overlay>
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
  title: { flex: 1 },
}));
