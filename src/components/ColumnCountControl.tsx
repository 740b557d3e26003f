import type { StyleProp, ViewStyle } from 'react-native';
import { COLUMN_COUNTS, type ColumnCount } from '../domain/abacus/digits';
import { useSetting } from '../hooks/useSetting';
import { SegmentedControl } from './SegmentedControl';

const SEGMENTS = COLUMN_COUNTS.map(value => ({
  value,
  label: `${value} columns`,
  text: String(value),
}));

type ColumnCountControlProps = {
  onChange: (columnCount: ColumnCount) => void;
  style?: StyleProp<ViewStyle>;
};

export function ColumnCountControl(props: ColumnCountControlProps) {
  return (
    <SegmentedControl
      label="Columns"
      segments={SEGMENTS}
      selectedValue={useSetting('columnCount')}
      {...props}
    />
  );
}
