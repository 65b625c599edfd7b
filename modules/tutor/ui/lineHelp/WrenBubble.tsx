import { Bubble } from '@/components/Bubble';

import { useLineHelp } from '../../data/useLineHelp';
import { LineText } from './LineText';
import { LineTools, type LineOfWren } from './LineTools';

/** A line of Wren's that the learner can hear, slow down, translate and read. */
export function WrenBubble(line: LineOfWren) {
  const aids = useLineHelp(line.lineId);
  const translation = aids.translation.status === 'shown' ? aids.translation.content : undefined;

  return (
    <Bubble isOwn={false} translation={translation} footer={<LineTools line={line} aids={aids} />}>
      <LineText text={line.text} lang={line.lang} reading={aids.reading} />
    </Bubble>
  );
}
