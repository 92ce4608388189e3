import { DISCLAIMER_POINTS, JUDGE_DISCLAIMER } from '../../common/disclaimer.js';
import { Card } from '../../components/Card.js';
import { IconList } from '../../components/IconList.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';

export function DisclaimerScreen() {
  return (
    <Screen title="Practice-aid notice">
      <Card>
        <IconList items={DISCLAIMER_POINTS} />
      </Card>
      <Text variant="caption" tone="textMuted">
        {JUDGE_DISCLAIMER} Only a real test weld, checked by an inspector, shows what you can do on steel.
      </Text>
    </Screen>
  );
}
