import type { Course } from '@/schemas/accounts';

import type { LangCode } from './languages';

export function courseIn(learning: Course[], lang: LangCode): Course | undefined {
  return learning.find((course) => course.lang === lang);
}
