import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/type-dot";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { useTimeFormat } from "@/hooks/use-time-format";
import { haptics } from "@/lib/haptics";
import { selectObject } from "@/lib/selection";
import type { Course } from "@/lib/sky/course";
import { describeCourse } from "@/lib/sky/describe-course";
import { enterMode, startIdentifying } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";

function Following({ course }: { course: Course }): ReactNode {
  const services = useServices();
  const { name, type } = course.object;
  return (
    <Card className="border-line p-0">
      <ListRow
        title={name}
        facts={describeCourse(course, useTimeFormat(), useNow())}
        leading={<TypeDot type={type} />}
        onPress={() => enterMode(services, { name: "sheet" })}
        actions={
          <IconButton
            icon={IconX}
            label={`Stop following ${name}`}
            colour="muted"
            onPress={() => selectObject(services, null)}
          />
        }
      />
    </Card>
  );
}

export function LookControls({ sky, course }: { sky: Sky; course: Course | null }): ReactNode {
  const services = useServices();

  function identify(): void {
    haptics.tap();
    void startIdentifying(services, sky);
  }

  return (
    <>
      {course && <Following course={course} />}
      <View className="flex-row gap-2">
        <Button
          label="SatSpot"
          variant="secondary"
          icon={IconFocus2}
          onPress={() => enterMode(services, { name: "spot", noradId: null })}
          className="px-3"
        />
        <Button label="What's that light?" onPress={identify} className="flex-1 px-3" />
      </View>
    </>
  );
}
