import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { column } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { KeyboardAvoidingView } from './keyboard';
import { Motion } from './Motion';

export interface OverlayProps {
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
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.fill}>
        <Motion effect="fadeIn" style={[StyleSheet.absoluteFill, styles.scrim]} />
        <Outside onPress={onClose} />
        {/* Takes the first focus. A browser would scroll to a button that is still sliding in. */}
        <View tabIndex={-1} style={styles.stage}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Catches taps beside the content. It is no button, so that it never takes the focus. */
export function Outside({ onPress }: { onPress: () => void }) {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  stage: {
    ...column,
    flex: 1,
    justifyContent: 'center',
    pointerEvents: 'box-none',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
