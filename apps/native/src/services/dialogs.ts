import { Alert } from "react-native";

export interface ConfirmOptions {
  title: string;
  message: string;
  /** The verb on the button that says yes. */
  action: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export const deviceDialogs: Dialogs = {
  confirm: ({ title, message, action, destructive }) =>
    new Promise((answer) => {
      Alert.alert(
        title,
        message,
        [
          { text: "Cancel", style: "cancel", onPress: () => answer(false) },
          {
            text: action,
            style: destructive ? "destructive" : "default",
            onPress: () => answer(true),
          },
        ],
        { cancelable: true, onDismiss: () => answer(false) },
      );
    }),
};
