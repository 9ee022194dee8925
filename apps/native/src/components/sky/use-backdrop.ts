import { useState } from "react";
import { useStore } from "zustand";

import { useApp } from "@/hooks/use-app";
import { usePermission } from "@/hooks/use-permission";

type CameraTrouble = "not-asked" | "denied" | "failed";

/** What to say about each, and the label of the way out. */
export const CAMERA_TROUBLES: Record<CameraTrouble, { message: string; label: string }> = {
  "not-asked": { message: "See the real sky with your camera.", label: "Allow" },
  denied: { message: "Star chart: camera access is off.", label: "Settings" },
  failed: { message: "The camera could not start.", label: "Retry" },
};

export interface Backdrop {
  /** Null until the system has said whether the camera is allowed. */
  picture: "camera" | "star-chart" | null;
  /** Why the star chart shows, unless that is by choice. */
  trouble: CameraTrouble | null;
  wantsCamera: boolean;
  chooseCamera(wanted: boolean): Promise<void>;
  reportFailure(): void;
}

export function useBackdrop(): Backdrop {
  const app = useApp();
  const { state, request } = usePermission(app.camera.permission);
  const wantsCamera = useStore(app.skyOptions, ({ camera }) => camera);
  const [hasFailed, setHasFailed] = useState(false);
  // After one refusal Android would still ask again, so its answer looks the same as before.
  const [hasAsked, setHasAsked] = useState(false);

  function findTrouble(): CameraTrouble | null {
    if (!wantsCamera || state === null) return null;
    if (state === "granted") return hasFailed ? "failed" : null;
    return state === "askable" && !hasAsked ? "not-asked" : "denied";
  }

  async function chooseCamera(wanted: boolean): Promise<void> {
    app.skyOptions.setState({ camera: wanted });
    setHasFailed(false);
    if (!wanted) return;
    await request();
    setHasAsked(true);
  }

  const trouble = findTrouble();
  return {
    picture: !wantsCamera || trouble ? "star-chart" : state && "camera",
    trouble,
    wantsCamera,
    chooseCamera,
    reportFailure: () => setHasFailed(true),
  };
}
