import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

function select(picker, optionLabel) {
  const index = picker.props.children.findIndex((item) => item.props.label === optionLabel);
  if (index < 0) throw new Error(`The picker has no option "${optionLabel}".`);
  fireEvent(picker, "valueChange", index, index);
}

/** Chooses an option of a `PickerField`, in the way of the platform under test. */
export function pickOption(fieldLabel, optionLabel) {
  if (Platform.OS === "android") {
    const pickers = screen.UNSAFE_getAllByType(Picker);
    select(
      pickers.find(({ props }) => props.accessibilityLabel === fieldLabel),
      optionLabel,
    );
    return;
  }
  fireEvent.press(screen.getByRole("button", { name: fieldLabel }));
  select(screen.UNSAFE_getByType(Picker), optionLabel);
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByText("Done"));
}
