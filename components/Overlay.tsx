import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { column } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

interface OverlayProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The platform's modal keeps focus inside, gives it back, and reports Escape and Android's Back. */
export function Overlay({ isOpen, title, onClose, children }: OverlayProps) {
  const styles = useStyles();
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View
          entering={FadeIn.duration(150)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <View style={styles.stage}>{children}</View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  stage: { ...column, flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
}));
