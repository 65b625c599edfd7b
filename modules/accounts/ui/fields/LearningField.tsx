import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEVEL_CHOICES } from '@/components/choices';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { space, TOUCH_TARGET } from '@/config/theme';
import { courseIn } from '@/domain/courses';
import { LANG_CODES, type LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';
import type { Course } from '@/schemas/accounts';

import { LanguageRow } from './LanguageRow';
import type { FieldProps } from './useProfileForm';

export function LearningField({ draft: { learning }, change }: FieldProps) {
  function add(lang: LangCode) {
    change({ learning: [...learning, { lang, level: 'A1' }] });
  }

  function remove(lang: LangCode) {
    change({ learning: learning.filter((course) => course.lang !== lang) });
  }

  function setLevel(lang: LangCode, level: Level) {
    change({
      learning: learning.map((course) => (course.lang === lang ? { lang, level } : course)),
    });
  }

  return (
    <ListGroup>
      {LANG_CODES.map((lang) => {
        const course = courseIn(learning, lang);
        return (
          <View key={lang}>
            <LanguageRow
              lang={lang}
              selected={course !== undefined}
              onPress={() => (course ? remove(lang) : add(lang))}
            />
            {course && <LevelPicker course={course} onChange={(level) => setLevel(lang, level)} />}
          </View>
        );
      })}
    </ListGroup>
  );
}

function LevelPicker({ course, onChange }: { course: Course; onChange: (level: Level) => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <View style={styles.picker}>
      <SegmentedSwitch
        label={t('fields.level', { language: t(`common:languages.${course.lang}`) })}
        choices={LEVEL_CHOICES}
        value={course.level}
        onChange={onChange}
      />
      <View role="status" style={styles.meaning}>
        <Text variant="small" weight="semibold" tone="brand">
          {t(`common:levels.${course.level}`)}
        </Text>
        <Text variant="small" tone="quiet">
          {t(`fields.canDo.${course.level}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The smallest phone gives up its margin, so that six full-size targets stay on one line.
  picker: {
    alignSelf: 'center',
    width: '91%',
    minWidth: LEVEL_CHOICES.length * TOUCH_TARGET + space.xs,
    gap: space.sm,
    paddingBottom: space.md,
  },
  meaning: { paddingHorizontal: space.xs },
});
