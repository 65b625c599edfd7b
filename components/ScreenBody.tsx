import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { column, space } from '@/config/theme';

import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

interface BodyProps {
  children: ReactNode;
  footer?: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  /** The room left for the home bar, which an open keyboard covers. */
  bottomInset: number;
}

function Footer({ footer, footerStyle, bottomInset }: Omit<BodyProps, 'children'>) {
  return (
    <View style={[footerStyle, { paddingBottom: bottomInset }]}>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

/** Scrolls, and keeps the focused field in view above the keyboard and the footer. */
export function ScrollingBody({ children, ...props }: BodyProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(props.footer);
  const paddingBottom = space.gutter + (hasFooter ? 0 : props.bottomInset);

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
        style={styles.fill}
      >
        <View style={[styles.padded, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: props.bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer {...props} />
        </KeyboardStickyView>
      )}
    </>
  );
}

/** Fills the screen, for content that scrolls by itself, and shrinks above the keyboard. */
export function FixedBody({ children, ...props }: BodyProps) {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-props.bottomInset}
      style={styles.fill}
    >
      <View style={[styles.fill, column]}>{children}</View>
      {props.footer ? <Footer {...props} /> : <View style={{ height: props.bottomInset }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  padded: { ...column, flexGrow: 1, gap: space.gutter, padding: space.gutter },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
