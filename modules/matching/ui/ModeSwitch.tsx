import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/choices';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import type { RoomMode } from '@/schemas/rooms';

export function ModeSwitch(props: { value: RoomMode; onChange: (mode: RoomMode) => void }) {
  const { t } = useTranslation('matching');
  const modes: Choice<RoomMode>[] = [
    { value: 'voice', icon: 'mic-outline', label: t('wishes.modes.voice') },
    { value: 'text', icon: 'chatbubble-outline', label: t('wishes.modes.text') },
  ];
  return <SegmentedSwitch label={t('wishes.mode')} choices={modes} {...props} />;
}
