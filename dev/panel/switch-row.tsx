import type { ReactElement } from 'react';

interface Props {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, detail, isOn, onChange }: Props): ReactElement {
  return (
    <label className="switch-row">
      <span>{label}</span>
      <small>{detail}</small>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
