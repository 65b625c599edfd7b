import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@/config/theme';
import { courseIn } from '@/domain/courses';
import { NATIVE_NAMES } from '@/domain/languages';
import { useProfile } from '@/hooks/useProfile';
import { themedStyles } from '@/hooks/useTheme';

import { LanguageSheet } from './LanguageSheet';

export function LanguageSwitcher() {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const { activeLang, learning } = useProfile();
  const [isOpen, setOpen] = useState(false);
  const language = NATIVE_NAMES[activeLang];
  const level = courseIn(learning, activeLang)?.level;

  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { language, level })}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        <Icon name="language-outline" tone="inverse" size={18} />
        <Text weight="semibold" tone="inverse" style={styles.name}>
          <Text lang={activeLang}>{language}</Text> · {level}
        </Text>
        <Icon name="chevron-down-outline" tone="inverse" size={18} />
      </Touchable>
      {isOpen && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.inverseLine,
  },
  name: { flexShrink: 1 },
}));
