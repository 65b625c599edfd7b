import Svg, { G, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { PracticeWeek } from '@/schemas/progress';

// The drawing is stretched to its box: a week is 1 wide, and the axis 100 high.
const HEIGHT = 100;
const BAR_WIDTH = 0.6;
const GRID_LINES = [0, HEIGHT / 2, HEIGHT];
const MIN_BAR_HEIGHT = 1.5;
const GAP_IN_BAR = 1;

interface WeekBarsProps {
  weeks: PracticeWeek[];
  topSeconds: number;
  fills: { tutor: string; people: string };
}

export default function WeekBars({ weeks, topSeconds, fills }: WeekBarsProps) {
  const { colors } = useTheme();

  function heightOf(seconds: number): number {
    return seconds === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (HEIGHT * seconds) / topSeconds);
  }

  function renderBar(week: PracticeWeek, index: number) {
    const bar = { x: index + (1 - BAR_WIDTH) / 2, width: BAR_WIDTH };
    const tutor = heightOf(week.aiSeconds);
    const people = heightOf(week.peerSeconds);
    const peopleBase = tutor === 0 ? HEIGHT : HEIGHT - tutor - GAP_IN_BAR;

    return (
      <G key={week.startsOn}>
        <Rect {...bar} y={HEIGHT - tutor} height={tutor} fill={fills.tutor} />
        <Rect {...bar} y={peopleBase - people} height={people} fill={fills.people} />
      </G>
    );
  }

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 -1 ${weeks.length} ${HEIGHT + 2}`}
      preserveAspectRatio="none"
    >
      {GRID_LINES.map((y) => (
        <Line
          key={y}
          x1={0}
          x2={weeks.length}
          y1={y}
          y2={y}
          stroke={colors.line}
          strokeWidth={0.75}
        />
      ))}
      {weeks.map(renderBar)}
    </Svg>
  );
}
