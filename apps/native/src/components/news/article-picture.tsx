import { type ReactNode, useState } from "react";

import { Picture } from "@/components/ui/picture";

/** Takes the shape of its picture once that has loaded, and leaves no gap if it cannot be. */
export function ArticlePicture({ url, label }: { url: string; label?: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [failed, setFailed] = useState(false);
  if (failed) return null;
  return (
    <Picture
      url={url}
      label={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailed(true)}
      className="border-continuous w-full rounded-xl"
      style={{ aspectRatio }}
    />
  );
}
