import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';

export function ChatIntro({ situation }: { situation: string | null }) {
  const { t } = useTranslation('tutor');
  return (
    <View style={styles.intro}>
      <IconTile icon="chatbubbles-outline" size={56} />
      <Text centered variant="subheading" headingLevel={2}>
        {situation ?? t('chat.introTitle')}
      </Text>
      <Text centered variant="small" tone="quiet">
        {t('chat.intro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
