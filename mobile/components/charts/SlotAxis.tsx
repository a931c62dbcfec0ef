import type { ReactElement } from "react";
import { AxisLabel } from "./AxisLabel";
import { createDayScale } from "./dayScale";

export const SLOT_AXIS_HEIGHT = 20;
const LABEL_HALF_WIDTH = 17;
const LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];

interface SlotAxisProps {
  /** One per slot, of about five characters. */
  labels: readonly string[];
  width: number;
  top: number;
}

/** Shows the first and last of `labels` and two between them, under their slots. */
export function SlotAxis({ labels, width, top }: SlotAxisProps): ReactElement {
  const { getCenter } = createDayScale(labels.length, width);
  const shownIndexes = new Set(LABEL_POSITIONS.map((position) => Math.round(position * (labels.length - 1))));
  return (
    <>
      {[...shownIndexes].map((index) => (
        <AxisLabel
          key={index}
          x={Math.min(Math.max(getCenter(index), LABEL_HALF_WIDTH), width - LABEL_HALF_WIDTH)}
          y={top + SLOT_AXIS_HEIGHT - 3}
          textAnchor="middle"
        >
          {labels[index]}
        </AxisLabel>
      ))}
    </>
  );
}
