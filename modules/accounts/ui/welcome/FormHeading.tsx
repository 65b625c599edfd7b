import { View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/config/theme';

export function FormHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Text variant="small" tone="quiet">
        {message}
      </Text>
    </View>
  );
}
