import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../common/theme/theme.js';
import { getDoorChartMachine, getDoorChartRanges } from '../../common/welding/doorChart.js';
import { getMachineWarnings } from '../../common/welding/machineWarnings.js';
import { useUnits } from '../../hooks/useUnits.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Notice } from '../Notice.js';
import { Row } from '../Row.js';
import { Tag } from '../Tag.js';
import { Text } from '../Text.js';
import { MachineDial } from './MachineDial.js';
import { MACHINE_SETTINGS } from './machineSettings.js';

function MachineWarning({ setting, deviation, chartValue }) {
  const units = useUnits();
  const { title, effect } = MACHINE_SETTINGS[setting][deviation];
  const chartText = MACHINE_SETTINGS[setting].formatValue(chartValue, units).text;
  return <Notice tone="warning" title={title} message={`${effect} The chart says ${chartText}.`} />;
}

/** The four machine settings, the "Door chart" button and the settings' warnings. */
export function MachinePanel({ setup, machine, onChange }) {
  const chartMachine = getDoorChartMachine(setup);
  const chartRanges = getDoorChartRanges(setup);
  return (
    <>
      <Card style={styles.card}>
        <Row gap="xs" style={styles.header}>
          <Row style={styles.titles}>
            <Text variant="title">Machine</Text>
            {machine.fromDoorChart ? (
              <Tag icon="check" tone="success" label="From chart" />
            ) : (
              <Tag icon="pencil-outline" label="Edited" />
            )}
          </Row>
          <Button variant="text" label="Door chart" onPress={() => onChange(chartMachine)} />
        </Row>
        <View style={styles.divider} />
        <View style={styles.dials}>
          {Object.keys(MACHINE_SETTINGS).map((setting) => (
            <MachineDial
              key={setting}
              setting={setting}
              value={machine[setting]}
              chartRange={chartRanges[setting]}
              onChange={(value) => onChange({ ...machine, [setting]: value, fromDoorChart: false })}
            />
          ))}
        </View>
      </Card>
      {getMachineWarnings(setup, machine).map((warning) => (
        <MachineWarning key={warning.setting} {...warning} chartValue={chartMachine[warning.setting]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.xs },
  header: { paddingVertical: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  titles: { flex: 1, flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.surfaceRaised },
  dials: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.md },
});
