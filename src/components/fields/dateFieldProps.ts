import type {FieldProps} from './Field';

/** Days are written `YYYY-MM-DD`, in the device's time zone. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Hears `null` when the user empties the field, which only a browser allows. */
  onChange: (day: string | null) => void;
}
