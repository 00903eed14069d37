import type { ReactNode } from "react";

export function PanelGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface CheckboxProps {
  label: string;
  defaultChecked?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PanelCheckbox({ label, defaultChecked, onChange }: CheckboxProps) {
  return (
    <label>
      {label}
      <input type="checkbox" defaultChecked={defaultChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  defaultValue: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string | number>({
  label,
  values,
  defaultValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        defaultValue={defaultValue}
        onChange={(event) => onChange(values[event.target.selectedIndex] ?? defaultValue)}
      >
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
