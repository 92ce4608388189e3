// Rows that each read and write one key of the settings.

import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { colors } from '../../common/theme/theme.js';
import { DIFFICULTIES, SENSITIVITY_RANGE } from '../../common/welding/options.js';
import { ListRow } from '../../components/ListRow.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderArea } from '../../components/SliderArea.js';
import { SliderTrack } from '../../components/SliderTrack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useSettings } from '../../hooks/useSettings.js';

const DIFFICULTY_BAND = {
  min: DIFFICULTIES.easy.initialSensitivity,
  max: DIFFICULTIES.hard.initialSensitivity,
};

function useSetting(name) {
  const dispatch = useDispatch();
  return [useSettings()[name], (value) => dispatch(updateSettings({ [name]: value }))];
}

/** The whole row is the switch, because the switch alone is smaller than a touch target. */
export function SwitchRow({ name, title, subtitle }) {
  const [isOn, setIsOn] = useSetting(name);
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
    >
      <ListRow title={title} subtitle={subtitle}>
        <View aria-hidden style={styles.switch}>
          <Switch value={isOn} />
        </View>
      </ListRow>
    </Touchable>
  );
}

export function SegmentedRow({ name, title, options }) {
  const [value, setValue] = useSetting(name);
  return (
    <ListRow title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={setValue}
        style={styles.segments}
      />
    </ListRow>
  );
}

export function SensitivityRow() {
  const [sensitivity, setSensitivity] = useSetting('sensitivity');
  const valueText = `${sensitivity.toFixed(2)}×`;
  return (
    <View>
      <ListRow title="Sensitivity" subtitle="How far aim and stickout follow your hand">
        <Text variant="readoutSmall" tone="accent">
          {valueText}
        </Text>
      </ListRow>
      <SliderArea
        label="Sensitivity"
        range={SENSITIVITY_RANGE}
        value={sensitivity}
        valueText={valueText}
        onChange={setSensitivity}
      >
        <SliderTrack range={SENSITIVITY_RANGE} band={DIFFICULTY_BAND} value={sensitivity} />
      </SliderArea>
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
  segments: { width: 148, backgroundColor: colors.background },
});
