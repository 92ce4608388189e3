import { CheckboxControl, ControlSection, SelectControl } from './controls.js';

const AD_BEHAVIORS = {
  resolve: 'Loads',
  fail: 'Fails to load',
  hang_on_load: 'Hangs while loading',
  hang_on_show: 'Hangs while opening',
};
const BUY_OUTCOMES = {
  owned: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};
const PURCHASE_STATES = { none: 'Not bought', pending: 'Pending', owned: 'Owned' };

export function CommerceControls({ preview }) {
  const { adGate, billing } = preview.services;
  return (
    <ControlSection title="Ads and store" description="The test ad shows when you save a new weld.">
      <SelectControl label="The ad" switches={adGate.switches} name="behavior" options={AD_BEHAVIORS} />
      <CheckboxControl label="Store is reachable" switches={billing.switches} name="isAvailable" />
      <SelectControl label="Buying" switches={billing.switches} name="buyOutcome" options={BUY_OUTCOMES} />
      <SelectControl
        label="Store account"
        switches={billing.switches}
        name="purchaseState"
        options={PURCHASE_STATES}
      />
    </ControlSection>
  );
}
