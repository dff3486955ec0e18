import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  isSelected: boolean;
  onSelect(): void;
}

/** One choice of a radio group, where an OptionCard would take too much room. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={<CheckCircle isChecked={isSelected} />}
    />
  );
}
