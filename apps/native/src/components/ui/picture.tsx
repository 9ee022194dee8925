import Constants from "expo-constants";
import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { useApp, useSetting } from "@/hooks/use-app";
import { twMerge } from "@/lib/classes";

const FADE_MS = 300;
const ANDROID_10_API_LEVEL = 29;

/** Reddens what lies under it in night mode. Its parent needs `isolation: "isolate"`. */
export function NightTint(): ReactNode {
  if (!useSetting("nightMode")) return null;
  // Before Android 10 nothing is blended, so the red would cover the picture. It is dimmed instead.
  if (Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL) {
    return <View className="bg-raised/80 absolute inset-0" />;
  }
  return <View className="bg-muted absolute inset-0" style={{ mixBlendMode: "multiply" }} />;
}

interface PictureProps
  extends
    Pick<ImageProps, "contentFit" | "onError" | "onLoad">,
    Pick<ViewProps, "className" | "style"> {
  url: string;
  /** What a screen reader says. Without it, the picture is skipped. */
  label?: string;
}

/** A picture from the web, red in night mode. It needs a size from `className` or `style`. */
export function Picture({ url, label, className, style, ...props }: PictureProps): ReactNode {
  const { api } = useApp();
  // Wikimedia refuses a request that does not say who is asking.
  const userAgent = `Skyglint/${Constants.expoConfig?.version} (${api.baseUrl})`;

  return (
    <View
      className={twMerge("bg-surface overflow-hidden", className)}
      style={[{ isolation: "isolate" }, style]}
    >
      <Image
        source={{ uri: url, headers: { "User-Agent": userAgent } }}
        recyclingKey={url}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        transition={FADE_MS}
        style={StyleSheet.absoluteFill}
        {...props}
      />
      <NightTint />
    </View>
  );
}

/** The address becomes null once its picture fails to load, so that something else can be shown. */
export function usePictureUrl(url: string | null): { url: string | null; onError(): void } {
  // A list reuses its rows, so a plain flag would also hide the next picture that a row is given.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return { url: url === failedUrl ? null : url, onError: () => setFailedUrl(url) };
}
