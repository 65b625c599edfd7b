import { useMutation, useQuery } from '@tanstack/react-query';
import { secondsInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Sheet } from '@/components/Sheet';
import { ToggleRow } from '@/components/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import { http } from '@/state/server';

import type { StoreControls as Controls } from '../stand-ins/store/account';
import { CURRENCIES } from '../stand-ins/store/prices';

const CONTROLS = '/dev/store/controls';

const ANSWERS = [
  { value: 'approved', label: 'Approve' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'refused', label: 'Refuse' },
] as const;

export function StoreControls({ isStoreInView }: { isStoreInView: boolean }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);

  if (!isStoreInView) return null;
  return (
    <View
      role="complementary"
      style={{ backgroundColor: colors.fill, paddingBottom: insets.bottom }}
    >
      <Button
        compact
        variant="plain"
        tone="neutral"
        icon="construct-outline"
        label="Stand-in store: nothing is charged"
        onPress={() => setOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Stand-in store" onClose={() => setOpen(false)}>
        <Panel />
      </Sheet>
    </View>
  );
}

function Panel() {
  const controls = useQuery({
    queryKey: [CONTROLS],
    queryFn: () => http<Controls>('GET', CONTROLS),
  });
  const adjust = useMutation({
    mutationFn: (json: Partial<Controls>) => http('POST', CONTROLS, { json }),
    onSuccess: () => controls.refetch(),
  });
  const skipWeek = useMutation({
    mutationFn: () => http('POST', '/dev/clock', { json: { advanceSeconds: secondsInWeek } }),
  });

  return (
    <QueryView query={controls}>
      {({ answer, currency, renews }) => (
        <>
          <SegmentedSwitch
            label="How purchases end"
            choices={ANSWERS}
            value={answer}
            onChange={(value) => adjust.mutate({ answer: value })}
          />
          <SegmentedSwitch
            label="Currency"
            choices={CURRENCIES.map((value) => ({ value, label: value }))}
            value={currency}
            onChange={(value) => adjust.mutate({ currency: value })}
          />
          <ListGroup>
            <ToggleRow
              title="Renew plans"
              subtitle="Off, a plan lapses when its time is up"
              value={renews}
              onChange={(value) => adjust.mutate({ renews: value })}
            />
            <ListRow
              title="Skip a week"
              subtitle="Moves the server's clock, for everyone"
              onPress={skipWeek.mutate}
            />
          </ListGroup>
          <ErrorNotice error={adjust.error ?? skipWeek.error} />
        </>
      )}
    </QueryView>
  );
}
