import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingBody } from '@/components/ScreenBody';
import { gradients, type GradientName } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

interface GradientPageProps {
  gradient: GradientName;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function GradientPage({ gradient, header, footer, children }: GradientPageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      role="main"
      colors={gradients[gradient]}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <StatusBar style="light" />
      {header}
      <ScrollingBody footer={footer} footerStyle={styles.footer} bottomInset={insets.bottom}>
        {children}
      </ScrollingBody>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { backgroundColor: colors.veil },
}));
