import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Picture } from "@/components/ui/picture";

/** Takes the shape of its picture once that has loaded. */
export function ArticlePicture({ url, label }: { url: string; label?: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [hasFailed, setHasFailed] = useState(false);

  // With nothing in its place, the caption below would describe thin air.
  if (hasFailed) {
    return (
      <Banner
        icon={IconPhotoOff}
        message="A picture did not load."
        action={{ label: "Try again", onPress: () => setHasFailed(false) }}
        className="w-full"
      />
    );
  }
  return (
    <Picture
      url={url}
      label={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      className="border-continuous w-full rounded-xl"
      style={{ aspectRatio }}
    />
  );
}
