import { formatShopLength } from '../../common/units/format.js';
import { NECK_BENDS_DEG, NECK_LENGTHS_IN } from '../../common/welding/options.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { TorchPicture } from './TorchPicture.js';

export function TorchSheet({ isVisible, torch, onChange, onClose }) {
  const units = useUnits();
  return (
    <Sheet
      isVisible={isVisible}
      title="Torch"
      onDismiss={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Card>
        <TorchPicture torch={torch} />
        <Text variant="caption" tone="textMuted">
          A longer neck swings the tip farther when your wrist turns.
        </Text>
      </Card>
      <Text variant="label" tone="textMuted">
        Neck bend
      </Text>
      <SegmentedControl
        label="Neck bend"
        options={NECK_BENDS_DEG.map((value) => ({ value, label: `${value}°` }))}
        value={torch.neckBendDeg}
        onChange={(neckBendDeg) => onChange({ ...torch, neckBendDeg })}
      />
      <Text variant="label" tone="textMuted">
        Neck length
      </Text>
      <SegmentedControl
        label="Neck length"
        options={NECK_LENGTHS_IN.map((value) => ({ value, label: formatShopLength(value, units).text }))}
        value={torch.neckLengthIn}
        onChange={(neckLengthIn) => onChange({ ...torch, neckLengthIn })}
      />
    </Sheet>
  );
}
