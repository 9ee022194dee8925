import type { ComponentType, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { createStore, useStore } from "zustand";

import type { ConfirmOptions, Dialogs } from "@/services/dialogs";

export interface StandInDialogs extends Dialogs {
  /** Draws the open question. Render it after the app. */
  Host: ComponentType;
}

type OpenQuestion = ConfirmOptions & { answer(yes: boolean): void };

export function createStandInDialogs(): StandInDialogs {
  const store = createStore<OpenQuestion | null>(() => null);

  function Host(): ReactNode {
    const question = useStore(store);
    if (!question) return null;
    return (
      <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View role="alertdialog" style={styles.dialog}>
          <Text style={styles.title}>{question.title}</Text>
          <Text style={styles.message}>{question.message}</Text>
          <Text
            role="button"
            onPress={() => question.answer(true)}
            style={[styles.choice, { color: question.destructive ? "salmon" : "white" }]}
          >
            {question.action}
          </Text>
          <Text
            role="button"
            onPress={() => question.answer(false)}
            style={[styles.choice, { color: "white" }]}
          >
            Cancel
          </Text>
        </View>
      </View>
    );
  }

  return {
    Host,
    async confirm(question) {
      const yes = await new Promise<boolean>((answer) =>
        store.setState({ ...question, answer }, true),
      );
      store.setState(null, true);
      return yes;
    },
  };
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", backgroundColor: "#0009" },
  dialog: { width: 280, gap: 10, padding: 20, borderRadius: 20, backgroundColor: "#252528" },
  title: { color: "white", fontSize: 17, fontWeight: "600" },
  message: { color: "lightgrey", fontSize: 14, marginBottom: 6 },
  choice: {
    padding: 12,
    borderRadius: 22,
    backgroundColor: "#3a3a3e",
    fontSize: 16,
    textAlign: "center",
  },
});
