/** One of several values that the user can choose. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}
