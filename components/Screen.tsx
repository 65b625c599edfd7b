import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { FixedBody, ScrollingBody } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FrameProps extends ScreenHeaderProps {
  children: ReactNode;
  /** On by default, with the gutter and a gap between children. Turn it off for lists and chats. */
  scroll?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

function Frame(props: FrameProps & { bottomInset: number }) {
  const { children, scroll = true, footer, bottomInset, ...header } = props;
  const styles = useStyles();
  const Body = scroll ? ScrollingBody : FixedBody;

  return (
    <View role="main" style={styles.page}>
      <ScreenHeader {...header} />
      <Body footer={footer} footerStyle={styles.footer} bottomInset={bottomInset}>
        {children}
      </Body>
    </View>
  );
}

interface ScreenProps extends FrameProps {
  /** Where Back leads when the screen was opened by its address. Home by default. */
  backTo?: Href;
}

/** A screen above the tabs, with Back in its header. */
export function Screen({ backTo, onBack, ...frame }: ScreenProps) {
  const goBack = useGoBack(backTo);
  return <LoneScreen onBack={onBack ?? goBack} {...frame} />;
}

/** A screen with no tabs below it, and nowhere to go back to. */
export function LoneScreen(props: FrameProps) {
  return <Frame bottomInset={useSafeAreaInsets().bottom} {...props} />;
}

/** One of the tabs, with the gear in its header. */
export function TabScreen({ right, ...frame }: Omit<FrameProps, 'onBack'>) {
  const { t } = useTranslation('common');
  const router = useRouter();
  const actions = (
    <>
      {right}
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
  return <Frame right={actions} bottomInset={0} {...frame} />;
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
}));
