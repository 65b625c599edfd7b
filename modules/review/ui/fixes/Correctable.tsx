import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { space } from '@/config/theme';
import { trpc } from '@/state/server';

import { startFixing, type MessageToFix } from '../../data/fixTarget';
import { FixCard } from './FixCard';

interface CorrectableProps extends MessageToFix {
  /** Someone else wrote it, and may be sent a fix. */
  isTheirs: boolean;
  /** The message's bubble. The button takes the room that it leaves free. */
  children: ReactNode;
}

/** A delivered message in a room or a direct chat, with its fixes and the way to suggest one. */
export function Correctable({ isTheirs, children, ...message }: CorrectableProps) {
  const { t } = useTranslation('review');
  // All of a chat's rows share one request, which events keep fresh.
  const { data: fixes = [] } = useQuery(
    trpc.review.fixes.queryOptions(message.chat, {
      staleTime: Infinity,
      select: (all) => all.filter(({ seq }) => seq === message.seq),
    })
  );
  const canSuggest = isTheirs && fixes.length === 0;

  return (
    <View style={styles.message}>
      <View>
        {children}
        {canSuggest && (
          <IconButton
            icon="create-outline"
            label={t('fixes.suggest')}
            onPress={() => startFixing(message)}
            style={styles.suggest}
          />
        )}
      </View>
      {fixes.map((fix) => (
        <FixCard key={fix.id} fix={fix} lang={message.lang} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.sm },
  suggest: { position: 'absolute', top: 0, right: 0 },
});
