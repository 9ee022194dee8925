import type { ReactNode } from "react";
import { View } from "react-native";

import { Hairline } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { twMerge } from "@/lib/classes";
import { formatCountdown, formatDuration } from "@/lib/format";
import type { ObjectPass } from "@/lib/passes/passes";
import { type Channel, dialsAt, findChannelIndex } from "@/lib/radio/dials";
import { DIAL_LABELS, formatDial, formatMegahertz, formatShift } from "@/lib/radio/format";
import { type Link, LINKS, type Tuning } from "@/lib/radio/tuning";

interface DialProps {
  link: Link;
  /** In megahertz. */
  figure: string;
  /** A small figure above it. */
  aside?: { label: string; value: string };
}

/** As on a radio, the digits below a kilohertz are smaller. */
function Dial({ link, figure, aside }: DialProps): ReactNode {
  const kilohertzEnd = figure.indexOf(".") + 4;
  return (
    <View accessible aria-label={`${DIAL_LABELS[link]} ${figure} MHz`}>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="caption" className="grow">
          {DIAL_LABELS[link]} (MHz)
        </Text>
        {aside && (
          <Text variant="caption">
            {aside.label}{" "}
            <Text variant="caption" className="font-mono">
              {aside.value}
            </Text>
          </Text>
        )}
      </View>
      <Text allowFontScaling={false} className="font-mono text-[40px] leading-11">
        {figure.slice(0, kilohertzEnd)}
        <Text allowFontScaling={false} className="text-muted font-mono text-[24px] leading-11">
          {figure.slice(kilohertzEnd)}
        </Text>
      </Text>
    </View>
  );
}

/** Both links, corrected for this second. Until the rise, they are corrected for the rise. */
export function DopplerDials({ pass, tuning }: { pass: ObjectPass; tuning: Tuning }): ReactNode {
  const nowMs = useNow();
  const timeMs = Math.max(nowMs, pass.riseMs ?? nowMs);
  const dials = dialsAt(pass, tuning, timeMs);
  const label = timeMs > nowMs ? "At the rise" : "Doppler";
  return (
    <View className="gap-1.5 px-4 py-2.5">
      {LINKS.map((link) => {
        const [dialHz, tunedHz] = [dials[link], tuning[link]];
        if (dialHz === null || tunedHz === null) return null;
        const aside = { label, value: formatShift(dialHz - tunedHz) };
        return <Dial key={link} link={link} figure={formatDial(dialHz)} aside={aside} />;
      })}
    </View>
  );
}

/** The channel to be on, and how long until the next. */
export function ChannelDials({ channels }: { channels: Channel[] }): ReactNode {
  const nowMs = useNow();
  const index = findChannelIndex(channels, nowMs);
  const [channel, next] = channels.slice(index);
  const name = `Channel ${index + 1} of ${channels.length}`;
  return (
    <>
      <View className="gap-1.5 px-4 py-2.5">
        {LINKS.map((link) => {
          const [dialHz, nextHz] = [channel?.[link], next?.[link]];
          if (!dialHz) return null;
          const aside =
            nextHz && nextHz !== dialHz
              ? { label: "Next", value: formatMegahertz(nextHz) }
              : undefined;
          return <Dial key={link} link={link} figure={formatMegahertz(dialHz)} aside={aside} />;
        })}
      </View>
      <Hairline />
      <View
        accessible
        aria-label={next ? `${name}. Next in ${formatDuration(next.fromMs - nowMs)}` : name}
        className="min-h-12 flex-row flex-wrap items-center gap-x-2 px-4 py-2"
      >
        <Text variant="row" className="grow font-medium">
          {name}
        </Text>
        <Text variant="muted">{next ? "Next in" : "No more steps"}</Text>
        {next && (
          <Text variant="figure" className="text-glint font-mono">
            {formatCountdown(next.fromMs - nowMs)}
          </Text>
        )}
      </View>
    </>
  );
}

/** The memories to program before a pass. */
export function ChannelTable({ channels }: { channels: Channel[] }): ReactNode {
  const times = useTimeFormat();
  const links = LINKS.filter((link) => channels[0]?.[link]);
  return (
    <View className="gap-1 px-4 py-3">
      <View aria-hidden className="flex-row gap-2">
        <Text variant="caption" className="flex-2">
          Channel
        </Text>
        {links.map((link) => (
          <Text key={link} variant="caption" className="flex-3">
            {DIAL_LABELS[link]}
          </Text>
        ))}
        <Text variant="caption" className="flex-2 text-right">
          From
        </Text>
      </View>
      {channels.map((channel, index) => {
        const figures = links.map((link) => ({ link, mhz: formatMegahertz(channel[link] ?? 0) }));
        const spoken = figures.map(({ link, mhz }) => `${DIAL_LABELS[link]} ${mhz} MHz.`).join(" ");
        return (
          <View
            key={channel.fromMs}
            accessible
            aria-label={`Channel ${index + 1}, from ${times.time(channel.fromMs)}. ${spoken}`}
            className="flex-row items-baseline gap-2"
          >
            <Text variant="mono" className="text-muted flex-2">
              {index + 1}
            </Text>
            {figures.map(({ link, mhz }) => (
              <Text
                key={link}
                variant="row"
                numberOfLines={1}
                adjustsFontSizeToFit
                className={twMerge("flex-3 font-mono", index === 0 && "text-glint")}
              >
                {mhz}
              </Text>
            ))}
            <Text variant="caption" className="flex-2 text-right">
              {times.shortTime(channel.fromMs)}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" className="pt-1">
        Program these, in MHz. The phone vibrates at each step.
      </Text>
    </View>
  );
}
