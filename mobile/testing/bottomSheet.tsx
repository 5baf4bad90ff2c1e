import { type ReactNode, type Ref, useImperativeHandle } from "react";

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from "react-native";

interface Props {
  ref: Ref<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that opens and closes at once. */
export default function BottomSheet({ ref, onClose, children }: Props) {
  useImperativeHandle(ref, () => ({ expand: () => {}, close: onClose }));
  return children;
}
