import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { clamp } from "es-toolkit";
import { Stack } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceLine } from "@/components/passes/place-line";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { IconButton } from "@/components/ui/button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCatalog } from "@/hooks/use-catalog";
import { useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useLimitingMagnitude } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import type { Catalog } from "@/lib/catalog/catalog";
import { listNoonsMs, nameNight } from "@/lib/passes/nights";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { MINUTE_MS } from "@skyglint/astro/time";

import { NightPage } from "./night-page";
import { useFirstNoonMs } from "./use-verdict";

const SCROLL_INTERVAL_MS = 16;

/** A page for each night, side by side. Only the one in view and its neighbours are filled. */
function Nights({ catalog, observer }: { catalog: Catalog; observer: Observer }): ReactNode {
  const { width } = useWindowDimensions();
  // Without a height of its own, a page would grow to fit its list, which could then not scroll.
  const [height, setHeight] = useState<number>();
  const maxMagnitude = useLimitingMagnitude();
  const noonsMs = listNoonsMs(useFirstNoonMs(observer));
  const lastPage = noonsMs.length - 1;
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const { title } = nameNight(noonsMs[page]!, useTimeFormat(), useStartOf(MINUTE_MS));
  useAnnouncement(title);

  function turnTo(chosen: number): void {
    setPage(chosen);
    // On its way, an animation would start a search for every night in between.
    pager.current?.scrollTo({ x: chosen * width, animated: false });
  }

  return (
    <>
      {/* iOS 26 would take a swipe to the night before for going back. */}
      <Stack.Screen options={{ title, fullScreenGestureEnabled: false }} />
      <View className="flex-row items-center gap-2 px-4 py-2">
        <View className="flex-1">
          <PlaceLine />
        </View>
        <IconButton
          variant="floating"
          icon={IconChevronLeft}
          label="Previous night"
          repeatable
          disabled={page === 0}
          onPress={() => turnTo(page - 1)}
        />
        <IconButton
          variant="floating"
          icon={IconChevronRight}
          label="Next night"
          repeatable
          disabled={page === lastPage}
          onPress={() => turnTo(page + 1)}
        />
      </View>
      <StalePlaceBanner className="mx-4 mb-2" />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        className="flex-1"
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setPage(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastPage))
        }
      >
        {noonsMs.map((noonMs, index) => (
          <View key={noonMs} aria-hidden={index !== page} style={{ width, height }}>
            {Math.abs(index - page) <= 1 && (
              <NightPage
                catalog={catalog}
                query={{ observer, noonMs, maxMagnitude }}
                isInView={index === page}
                onShowNight={(shownMs) => turnTo(noonsMs.indexOf(shownMs))}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

export function TonightScreen(): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  if (catalog && place) return <Nights catalog={catalog} observer={place.observer} />;
  return (
    <>
      <Stack.Screen options={{ title: "Tonight" }} />
      {catalog ? <PlaceNeeded /> : <CatalogMissing />}
    </>
  );
}
