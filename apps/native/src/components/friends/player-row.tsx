import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import type { Glyph } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import type { ColourName } from "@/hooks/use-colours";
import { useOrbitAction } from "@/hooks/use-friends";
import { describeError } from "@/lib/api-error";
import { formatCount } from "@/lib/format";
import type { OrbitAction, Standing } from "@/lib/friends/actions";
import type { Player } from "@skyglint/api/friends";

import { Avatar } from "./avatar";

interface Shortcut {
  action: OrbitAction;
  verb: string;
  icon: Glyph;
  colour: ColourName;
}

/** The likeliest actions take one tap. The rest are in the player's sheet. */
const SHORTCUTS: Partial<Record<Standing, Shortcut[]>> = {
  none: [{ action: "request", verb: "Add", icon: IconUserPlus, colour: "glint" }],
  incoming: [
    { action: "decline", verb: "Decline", icon: IconX, colour: "muted" },
    { action: "accept", verb: "Accept", icon: IconCheck, colour: "glint" },
  ],
};

interface PlayerRowProps {
  player: Player;
  standing: Standing;
  /** Shown before the points. */
  note?: string;
  onOpen(player: Player): void;
}

/** It keeps its action's state, so a list that recycles rows must give it a key. */
export function PlayerRow({ player, standing, note, onOpen }: PlayerRowProps): ReactNode {
  const { mutate, isPending, error } = useOrbitAction(player);
  const shortcuts = SHORTCUTS[standing]?.map(({ action, verb, ...look }) => (
    <IconButton
      key={action}
      {...look}
      variant="floating"
      label={`${verb} ${player.handle}`}
      onPress={() => mutate(action)}
      className="mr-2"
    />
  ));
  const spinner = (
    <View className="mr-2 size-11 items-center justify-center">
      <Spinner />
    </View>
  );

  return (
    <View>
      <ListRow
        title={player.handle}
        facts={[note, formatCount(player.points, "point")].filter(Boolean).join(" · ")}
        leading={<Avatar player={player} />}
        actions={isPending ? spinner : shortcuts}
        onPress={() => onOpen(player)}
      />
      {error && <Banner tone="danger" message={describeError(error)} className="mx-4 mb-3" />}
    </View>
  );
}
