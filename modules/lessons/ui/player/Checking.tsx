import { Bubble } from '@/components/Bubble';
import { AwaitedReply, useReplyStore } from '@/modules/tutor';
import type { Answer } from '@/schemas/lessons';

import type { StepProps } from '../ModelAnswer';
import { StepPage } from './StepPage';

export function Checking({ answer: { clientId, text }, ...place }: StepProps & { answer: Answer }) {
  const { lang } = place.module;
  const replies = useReplyStore(clientId);
  return (
    <StepPage {...place}>
      <Bubble isOwn text={text} lang={lang} />
      <AwaitedReply to={{ clientId, lang }} replies={replies} />
    </StepPage>
  );
}
