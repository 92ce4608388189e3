import { HANDS } from '../../common/welding/options.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { createOptions } from '../../components/SegmentedControl.js';
import { DeleteAllData } from './DeleteAllData.js';
import { PurchaseCard } from './PurchaseCard.js';
import { SectionHeading } from './SectionHeading.js';
import { SegmentedRow, SensitivityRow, SwitchRow } from './SettingRows.js';

const UNIT_OPTIONS = [
  { value: 'in', label: 'Inches' },
  { value: 'mm', label: 'mm' },
];

export function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <ListCard>
        <SegmentedRow name="units" title="Units" options={UNIT_OPTIONS} />
        <SegmentedRow name="hand" title="Welding hand" options={createOptions(HANDS)} />
        <SwitchRow name="coachingOn" title="Coaching" subtitle="Gauges, cues and the pace marker" />
        <SwitchRow name="soundOn" title="Arc sound" />
        <SwitchRow name="hapticsOn" title="Vibration" />
      </ListCard>

      <SectionHeading>Tracking</SectionHeading>
      <ListCard>
        <SensitivityRow />
        <ListRow icon="spirit-level" title="Recalibrate" onPress={() => navigation.navigate('Recalibrate')} />
        <ListRow icon="pulse" title="Sensor check" onPress={() => navigation.navigate('SensorCheck')} />
      </ListCard>

      <SectionHeading>Ads</SectionHeading>
      <PurchaseCard />

      <SectionHeading>About</SectionHeading>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          title="Help and glossary"
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="school-outline"
          title="Practice-aid notice"
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow icon="lock-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </ListCard>
      <DeleteAllData />
    </Screen>
  );
}
