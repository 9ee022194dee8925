import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "./card";
import { Hairline } from "./hairline";

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="p-0">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
