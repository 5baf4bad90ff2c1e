import type { StyleProp, ViewStyle } from "react-native";

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SegmentsProps<Value> {
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}
