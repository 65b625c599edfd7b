import { useMutation } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { space } from '@/config/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { themedStyles } from '@/hooks/useTheme';
import type { SignedIn } from '@/schemas/accounts';
import { http } from '@/state/server';
import { signIn } from '@/state/session';

import { useDevAnswer } from './useDevAnswer';

/** The real sign-in, with the code read from the dev mailbox. */
async function signInAs(email: string): Promise<void> {
  await http('POST', '/auth/email/start', { json: { email } });
  const mails = await http<{ text: string }[]>('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  const code = mails[0]?.text.match(/\b\d{6}\b/)?.[0];
  await signIn(await http<SignedIn>('POST', '/auth/email/verify', { json: { email, code } }));
}

export function TestLogins({ isOffered }: { isOffered: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const errorText = useErrorText();
  const { data: logins = [] } = useDevAnswer<{ email: string; label: string }[]>('/dev/logins');
  const { mutate, isPending } = useMutation({
    mutationFn: signInAs,
    onError: (error) => showToast(errorText(error), 'danger'),
  });

  if (!isOffered || logins.length === 0) return null;
  return (
    <View role="complementary" style={[styles.band, { paddingBottom: insets.bottom }]}>
      <Text centered variant="caption" weight="semibold" tone="neutral">
        Test logins
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.chips}>
        {logins.map(({ email, label }) => (
          <Chip key={email} label={label} disabled={isPending} onPress={() => mutate(email)} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { paddingTop: space.sm, backgroundColor: colors.fill },
  chips: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.sm },
}));
