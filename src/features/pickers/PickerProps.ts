/** A picker is a sheet. Choosing a value calls both `onChange` and `onClose`. */
export interface PickerProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  value: Value;
  onChange: (value: Value) => void;
  title?: string;
}
