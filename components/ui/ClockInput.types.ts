export interface ClockInputProps {
  /** A `date` is `2026-03-14`; a `time` is `18:05`. */
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** Null where the user cleared it. */
  onChange: (value: string | null) => void;
  error?: string;
  hint?: string;
}
