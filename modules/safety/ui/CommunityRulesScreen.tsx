import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const RULES = [
  { name: 'kind', icon: 'heart-outline', tone: 'brand' },
  { name: 'practice', icon: 'chatbubbles-outline', tone: 'info' },
  { name: 'privacy', icon: 'lock-closed-outline', tone: 'plan' },
  { name: 'report', icon: 'flag-outline', tone: 'warning' },
] as const;

type CommunityRulesProps = Pick<ComponentProps<typeof Screen>, 'backTo' | 'footer'>;

export function CommunityRulesScreen({ backTo = '/settings', footer }: CommunityRulesProps) {
  const { t } = useTranslation('safety');

  return (
    <Screen title={t('rules.title')} backTo={backTo} footer={footer}>
      <CommunityRules />
    </Screen>
  );
}

export function CommunityRules() {
  const { t } = useTranslation('safety');

  return (
    <>
      <Text>{t('rules.intro')}</Text>
      <ListGroup>
        {RULES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.detail`)}
          />
        ))}
      </ListGroup>
      <Text variant="small" tone="quiet">
        {t('rules.consequence')}
      </Text>
    </>
  );
}
