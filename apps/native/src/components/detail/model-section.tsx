import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { loadModel } from "@/lib/catalog/model";

import { ModelViewer } from "./model-viewer";

export function ModelSection({ modelUrl, name }: { modelUrl: string; name: string }): ReactNode {
  const { api } = useApp();
  // A parsed model is not JSON, so it is the phone's HTTP cache that keeps the file for offline.
  const query = useQuery({
    queryKey: ["models", modelUrl],
    queryFn: ({ signal }) => loadModel(api, modelUrl, signal),
    staleTime: Infinity,
    gcTime: 0,
    meta: { stored: false },
  });

  return (
    <Section title="3D model">
      {query.isPending && (
        <Skeleton>
          <SkeletonBlock className="h-76 rounded-xl" />
        </Skeleton>
      )}
      {query.isLoadingError && (
        <Banner
          icon={IconCloudOff}
          tone="warning"
          message="The model is not downloaded yet."
          action={{ label: "Try again", onPress: query.refetch }}
        />
      )}
      {query.data && (
        <>
          <ModelViewer model={query.data} name={name} />
          <Text variant="caption" className="px-1">
            Simplified, and drawn from published dimensions.
          </Text>
        </>
      )}
    </Section>
  );
}
