import type { IconName } from '@/components/Icon';
import type { Tone } from '@/config/theme';
import type { Starter } from '@/schemas/lessons';

export const LOOKS: Record<Starter | 'typed', { icon: IconName; tone: Tone }> = {
  food: { icon: 'restaurant-outline', tone: 'warning' },
  directions: { icon: 'map-outline', tone: 'info' },
  smallTalk: { icon: 'chatbubbles-outline', tone: 'brand' },
  shopping: { icon: 'bag-handle-outline', tone: 'warning' },
  hotel: { icon: 'bed-outline', tone: 'info' },
  doctor: { icon: 'medkit-outline', tone: 'danger' },
  interview: { icon: 'briefcase-outline', tone: 'brand' },
  plans: { icon: 'calendar-outline', tone: 'info' },
  typed: { icon: 'sparkles-outline', tone: 'brand' },
};
