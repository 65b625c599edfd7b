import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on-outline', off: 'radio-button-off-outline' },
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'aria-checked'> {
  role: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ selected, ...row }: ChoiceRowProps) {
  const { on, off } = MARKS[row.role];
  const mark = <Icon name={selected ? on : off} tone={selected ? 'brand' : 'quiet'} size={24} />;
  return <ListRow aria-checked={selected} trailing={mark} {...row} />;
}
