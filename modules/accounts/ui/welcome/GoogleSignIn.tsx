import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useGoogleSignIn } from '../../data/useGoogleSignIn';

export function GoogleSignIn({ clientId }: { clientId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('accounts');
  const { start, isPending, error } = useGoogleSignIn(clientId);

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="small" tone="quiet">
          {t('welcome.or')}
        </Text>
        <View style={styles.line} />
      </View>
      <ErrorNotice error={error} />
      <Button
        variant="outline"
        tone="neutral"
        icon="logo-google"
        label={t('welcome.google')}
        disabled={!start}
        busy={isPending}
        onPress={() => start?.()}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}));
