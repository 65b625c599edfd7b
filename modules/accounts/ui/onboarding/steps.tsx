import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { toggled } from '@/components/choices';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { LANG_CODES } from '@/domain/languages';

import { InterestsField } from '../fields/InterestsField';
import { LanguageRow } from '../fields/LanguageRow';
import { LearningField } from '../fields/LearningField';
import { NameField } from '../fields/NameField';
import type { FieldProps } from '../fields/useProfileForm';

function AboutStep(props: FieldProps) {
  const { t } = useTranslation('accounts');
  const { spokenLangs } = props.draft;
  return (
    <>
      <Card>
        <NameField {...props} />
      </Card>
      <View role="group" aria-label={t('fields.spoken')} style={{ gap: space.sm }}>
        <Text weight="semibold" tone="inverse" headingLevel={2}>
          {t('fields.spoken')}
        </Text>
        <ListGroup>
          {LANG_CODES.map((lang) => (
            <LanguageRow
              key={lang}
              lang={lang}
              selected={spokenLangs.includes(lang)}
              onPress={() => props.change({ spokenLangs: toggled(spokenLangs, lang) })}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
}

function InterestsStep(props: FieldProps) {
  const { t } = useTranslation('accounts');
  const { isAdult } = props.draft;
  return (
    <>
      <InterestsField {...props} />
      <ListGroup>
        <ListRow title={t('onboarding.model')} subtitle={t('onboarding.modelNotice')} />
        <ChoiceRow
          role="checkbox"
          title={t('onboarding.adult')}
          subtitle={t('onboarding.adultReason')}
          selected={isAdult}
          onPress={() => props.change({ isAdult: !isAdult })}
        />
      </ListGroup>
    </>
  );
}

export const STEP_FIELDS = { about: AboutStep, learning: LearningField, interests: InterestsStep };
