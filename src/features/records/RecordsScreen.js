import { StyleSheet, View } from 'react-native';
import { queryRecords } from '../../common/storage/screenQueries.js';
import { JOINTS } from '../../common/welding/options.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { StateMessage } from '../../components/StateMessage.js';
import { StorageFailureMessage } from '../../components/StorageFailureMessage.js';
import { Text } from '../../components/Text.js';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery.js';
import { JointCard } from './JointCard.js';
import { ProgressCard } from './ProgressCard.js';

function NoRecordsCard() {
  return (
    <Card>
      <Row gap="md">
        <Icon name="trophy-outline" size={48} tone="accent" />
        <View style={styles.texts}>
          <Text variant="title">No records yet</Text>
          <Text variant="caption" tone="textMuted">
            Your best grade on each joint goes here. Most welders start with a flat bead on plate.
          </Text>
        </View>
      </Row>
    </Card>
  );
}

function RecordsContent({ jointRecords, trend }) {
  return (
    <>
      {trend.length > 0 ? <ProgressCard jointRecords={jointRecords} trend={trend} /> : <NoRecordsCard />}
      {Object.keys(JOINTS).map((joint) => (
        <JointCard key={joint} joint={joint} jointRecords={jointRecords} />
      ))}
      <Text variant="caption" tone="textMuted" align="center">
        Received coupons don&apos;t count toward your records.
      </Text>
    </>
  );
}

export function RecordsScreen({ navigation }) {
  const { status, data, reload } = useRepositoryQuery(queryRecords);
  const footer =
    data?.trend.length === 0 ? (
      <Button variant="primary" icon="flash" label="New weld" onPress={() => navigation.replace('Setup')} />
    ) : (
      <ShortDisclaimer />
    );
  return (
    <Screen title="Records" footer={footer}>
      {status === 'loading' && <StateMessage title="Opening your records" />}
      {status === 'failed' && <StorageFailureMessage onRetry={reload} />}
      {status === 'ready' && <RecordsContent {...data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
