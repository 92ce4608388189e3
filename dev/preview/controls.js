// The control panel's form elements. `switches` is a stand-in's createSwitches() and `name` one of its keys.

import { useSwitches } from '../useSwitches.js';

export function ControlSection({ title, description, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {description && <p>{description}</p>}
      {children}
    </section>
  );
}

export function CheckboxControl({ label, switches, name }) {
  const values = useSwitches(switches);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={values[name]}
        onChange={(event) => switches.setValues({ [name]: event.target.checked })}
      />
    </label>
  );
}

/** @param {{ options: Record<string, string> }} props Maps each value to its label. */
export function SelectControl({ label, switches, name, options, parseValue = String }) {
  const values = useSwitches(switches);
  return (
    <label>
      {label}
      <select
        value={values[name]}
        onChange={(event) => switches.setValues({ [name]: parseValue(event.target.value) })}
      >
        {Object.entries(options).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
