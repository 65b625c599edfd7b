import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { BarTextScope, Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  titleLang?: LangCode;
  subtitle?: string;
  right?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, titleLang, subtitle, right, onBack }: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-back-outline" label={t('back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.titlesAtEdge]}>
          <Text
            inBar
            variant="heading"
            weight="bold"
            headingLevel={1}
            lang={titleLang}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text inBar variant="caption" tone="quiet" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <BarTextScope>{right}</BarTextScope>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  titlesAtEdge: { paddingLeft: space.md },
}));
