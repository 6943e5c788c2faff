import type { FieldProps } from './field';

export interface DateFieldProps extends FieldProps {
  /** In `date` mode `2027-01-31`, and in `time` mode `07:30`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  mode?: 'date' | 'time';
}
