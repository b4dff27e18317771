import type { ComponentType } from 'react';

export type PickerProps = {
  /** The accessible name of the control. */
  label: string;
  value: string;
  onChange: (value: string) => void;
};

/** Full-width controls. `DatePicker` takes YYYY-MM-DD values and `TimePicker` takes HH:mm. */
export type Pickers = {
  DatePicker: ComponentType<PickerProps>;
  TimePicker: ComponentType<PickerProps>;
};
