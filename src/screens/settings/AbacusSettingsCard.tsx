import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ColumnCountControl } from '../../components/ColumnCountControl';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { Settings } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { SPACING } from '../../theme/tokens';

const MOVE_STYLE_SEGMENTS = [
  { value: 'tap', label: 'Tap' },
  { value: 'drag', label: 'Drag' },
] as const;

const MOVE_STYLE_DESCRIPTIONS = {
  tap: 'A bead moves the moment you touch it.',
  drag: 'Beads follow your fingers. A tap works too.',
};

const SWITCHES = [
  { key: 'isValueVisible', icon: 'numeric', label: 'Show the value' },
  { key: 'areUnitMarksVisible', icon: 'dots-horizontal', label: 'Unit dots' },
  {
    key: 'isSwipeClearEnabled',
    icon: 'gesture-swipe-horizontal',
    label: 'Swipe to clear',
    description: 'Slide a finger along the bar',
  },
  { key: 'isLeftHanded', icon: 'hand-back-left', label: 'Left-handed' },
  { key: 'isSoundEnabled', icon: 'volume-high', label: 'Sound' },
  { key: 'isVibrationEnabled', icon: 'vibrate', label: 'Vibration' },
] as const;

function ControlRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.controlRow}>
      <Text preset="strong" style={styles.controlLabel} aria-hidden>
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function AbacusSettingsCard() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const changeSettings = (changes: Partial<Settings>) =>
    dispatch(updateSettings(changes));

  return (
    <Card>
      <ControlRow label="Columns">
        <ColumnCountControl
          onChange={columnCount => changeSettings({ columnCount })}
        />
      </ControlRow>
      <ControlRow label="Move beads">
        <SegmentedControl
          label="Move beads"
          segments={MOVE_STYLE_SEGMENTS}
          selectedValue={settings.moveStyle}
          onChange={moveStyle => changeSettings({ moveStyle })}
        />
      </ControlRow>
      <Text preset="caption" color="mutedText">
        {MOVE_STYLE_DESCRIPTIONS[settings.moveStyle]}
      </Text>
      <View>
        {SWITCHES.map(({ key, ...rowProps }) => (
          <SwitchRow
            key={key}
            {...rowProps}
            isOn={settings[key]}
            onChange={isOn => changeSettings({ [key]: isOn })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  controlLabel: { flex: 2 },
  control: { flex: 3 },
});
