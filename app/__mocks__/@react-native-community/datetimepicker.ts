import type * as Real from "@react-native-community/datetimepicker";
import { useEffect } from "react";
import { phone } from "../../testing/phone";

const pick = ({ onValueChange }: Pick<Real.BaseProps, "onValueChange">) =>
  onValueChange?.({ nativeEvent: { timestamp: phone.pickedDate.getTime(), utcOffset: 0 } }, phone.pickedDate);

export const DateTimePickerAndroid: Pick<typeof Real.DateTimePickerAndroid, "open"> = { open: pick };

/** The user spins to `phone.pickedDate` as soon as the picker shows. */
export default function DateTimePicker(props: Real.IOSNativeProps) {
  useEffect(() => {
    if (props.value !== phone.pickedDate) pick(props);
  });
  return null;
}
