import { useTransition } from 'react';
import { saveDemoCoupons } from '../scenarios/demoCoupons.js';
import { CheckboxControl, ControlSection } from './controls.js';

export function StorageControls({ preview }) {
  const { repository, fileStore } = preview.services;
  const [isWelding, startWelding] = useTransition();
  return (
    <ControlSection title="Storage" description="Demo coupons fill Home, Coupons and Records.">
      <button
        type="button"
        disabled={isWelding}
        onClick={() => startWelding(() => saveDemoCoupons(repository))}
      >
        {isWelding ? 'Welding…' : 'Add demo coupons'}
      </button>
      <CheckboxControl label="Storage is full" switches={fileStore.switches} name="isWriteFailing" />
    </ControlSection>
  );
}
