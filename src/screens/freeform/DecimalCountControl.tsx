import { SegmentedControl } from '../../components/SegmentedControl';
import { formatCount } from '../../content/formatCount';
import { DECIMAL_COUNTS } from '../../domain/settings';
import {
  selectFreeform,
  setFreeformDecimalCount,
} from '../../store/freeformSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const SEGMENTS = DECIMAL_COUNTS.map(value => ({
  value,
  label: formatCount(value, 'decimal place'),
  text: String(value),
}));

export function useDecimalCount() {
  return useAppSelector(state => selectFreeform(state).decimalCount);
}

export function DecimalCountControl() {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label="Decimal places"
      segments={SEGMENTS}
      selectedValue={useDecimalCount()}
      onChange={count => dispatch(setFreeformDecimalCount(count))}
    />
  );
}
