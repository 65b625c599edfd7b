import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';

import { InterestsField } from '../fields/InterestsField';
import { LearningField } from '../fields/LearningField';
import { NameField } from '../fields/NameField';
import { SpokenField } from '../fields/SpokenField';
import type { FieldProps } from '../fields/useProfileForm';

function AboutStep(props: FieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <Card>
        <NameField {...props} />
      </Card>
      <Card>
        <Text variant="small" weight="medium">
          {t('fields.spoken')}
        </Text>
        <SpokenField {...props} />
      </Card>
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
        <ChoiceRow
          role="checkbox"
          title={t('onboarding.adult')}
          subtitle={t('onboarding.adultReason')}
          selected={isAdult}
          onPress={() => props.change({ isAdult: !isAdult })}
        />
      </ListGroup>
      <Text variant="small" tone="inverse">
        {t('onboarding.modelNotice')}
      </Text>
    </>
  );
}

export const STEP_FIELDS = { about: AboutStep, learning: LearningField, interests: InterestsStep };
