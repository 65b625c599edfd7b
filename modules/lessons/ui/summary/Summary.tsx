import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hero } from '@/components/Hero';
import { HeroFigures } from '@/components/HeroFigures';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { TranscriptRow } from '@/modules/tutor';
import type { LessonModule } from '@/schemas/lessons';

import { percentComplete } from '../../logic/catalogue';
import { DeleteModuleButton } from '../DeleteModuleButton';
import { ModelAnswer, type StepProps } from '../ModelAnswer';
import { CompletionBar } from '../CompletionBar';
import { MoveButton } from '../MoveButton';
import { TalkItThrough } from './TalkItThrough';

export function Summary({ module }: { module: LessonModule }) {
  const { t } = useTranslation('lessons');
  const footer = (
    <>
      <TalkItThrough module={module} />
      <MoveButton move="restart" module={module} variant="outline" label={t('summary.again')} />
    </>
  );

  return (
    <Screen
      title={module.situation}
      subtitle={t('percentComplete', { percent: percentComplete(module) })}
      backTo="/lessons"
      right={<DeleteModuleButton module={module} />}
      footer={footer}
    >
      <Result module={module} />
      {module.steps.map((step) => (
        <StepRecap key={step.id} module={module} step={step} />
      ))}
    </Screen>
  );
}

function Result({ module }: { module: LessonModule }) {
  const { t } = useTranslation('lessons');
  const { steps, stepCount: total } = module;
  const passed = steps.filter((step) => step.attempts.some(({ verdict }) => verdict !== 'missed'));
  const attempts = steps.flatMap((step) => step.attempts);
  const cards = attempts.flatMap(({ learnerLine }) => learnerLine.corrections);
  const corrections = cards.filter(({ dismissed }) => !dismissed).length;

  return (
    <Hero>
      <Text variant="title" tone="inverse" headingLevel={2}>
        {t('summary.title')}
      </Text>
      <CompletionBar inverse module={module} />
      <HeroFigures
        figures={[
          {
            icon: 'checkmark-done-outline',
            label: t('summary.passed'),
            value: t('summary.passedOf', { passed: passed.length, total }),
          },
          { icon: 'create-outline', label: t('summary.corrections'), value: String(corrections) },
        ]}
      />
    </Hero>
  );
}

function StepRecap({ module, step }: StepProps) {
  return (
    <View style={styles.recap}>
      <Text weight="semibold" headingLevel={3} lang={module.promptLang}>
        {step.prompt}
      </Text>
      {step.attempts.map(({ learnerLine }) => (
        <TranscriptRow key={learnerLine.id} line={learnerLine} lang={module.lang} />
      ))}
      <ModelAnswer module={module} step={step} />
    </View>
  );
}

const styles = StyleSheet.create({ recap: { gap: space.md } });
