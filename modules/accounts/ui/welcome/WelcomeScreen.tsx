import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import wren from '@/assets/wren.svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radius, shadows, space } from '@/config/theme';

import { GradientPage } from '../GradientPage';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

interface Stage {
  asksFor: 'email' | 'code';
  email: string;
}

export function WelcomeScreen() {
  const { t } = useTranslation('common');
  const [{ asksFor, email }, setStage] = useState<Stage>({ asksFor: 'email', email: '' });

  return (
    <GradientPage gradient="welcome">
      <View style={styles.page}>
        <View style={styles.brand}>
          <Image accessibilityLabel="" source={wren} style={styles.mark} />
          <Text variant="display" tone="inverse" lang="en" headingLevel={1}>
            {t('appName')}
          </Text>
        </View>
        <Card style={styles.card}>
          {asksFor === 'email' ? (
            <EmailForm
              lastEmail={email}
              onSent={(to) => setStage({ asksFor: 'code', email: to })}
            />
          ) : (
            <CodeForm email={email} onChangeEmail={() => setStage({ asksFor: 'email', email })} />
          )}
        </Card>
      </View>
    </GradientPage>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 32,
    width: '100%',
    maxWidth: 420,
  },
  brand: { alignItems: 'center' },
  mark: { width: 112, height: 112 },
  card: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
    borderRadius: radius.xxl,
    boxShadow: shadows.floating,
  },
});
