import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount, formatGasFlow, formatVolts, formatWireSpeed } from '../../common/units/format.js';
import { GradeBadge } from '../../components/GradeBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { useUnits } from '../../hooks/useUnits.js';
import { WeldSettingsSheet } from './WeldSettingsSheet.js';

function formatVerdict({ coupon, defects }) {
  const typeCount = new Set(defects.map((defect) => defect.type)).size;
  return `${coupon.passed ? 'Passed' : 'Failed'} · ${typeCount === 0 ? 'No defects' : formatCount(typeCount, 'defect')}`;
}

function formatMachine({ volts, wireSpeedIpm, gasCfh }, units) {
  const quantities = [formatVolts(volts), formatWireSpeed(wireSpeedIpm, units), formatGasFlow(gasCfh, units)];
  return quantities.map((quantity) => quantity.text).join(' · ');
}

/** Summarizes a coupon's inspection and settings, and opens each. */
export function CouponLinks({ weld }) {
  const navigation = useNavigation();
  const units = useUnits();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const { coupon } = weld;
  return (
    <>
      <ListCard>
        <ListRow
          icon="magnify"
          title="Inspection"
          subtitle={formatVerdict(weld)}
          onPress={() => navigation.navigate('Inspection', { couponId: coupon.id })}
        >
          <GradeBadge grade={coupon.grade} size={40} />
        </ListRow>
        <ListRow
          icon="tune-variant"
          title="Weld settings"
          subtitle={formatMachine(coupon.machine, units)}
          onPress={() => setAreSettingsOpen(true)}
        />
      </ListCard>
      <WeldSettingsSheet weld={weld} isVisible={areSettingsOpen} onClose={() => setAreSettingsOpen(false)} />
    </>
  );
}
