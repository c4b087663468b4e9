import type {Frame} from './frame';
import {centred, keepClear, px, underAxis} from './frame';
import type {ChartLabel, Drawing, Series} from './types';

const WIDEST_BAR = 60;
/** Room for a name under a bar that stands alone. */
const WIDEST_SLOT = 120;
const GROUP_GAP_SLOTS = 0.5;
const CORNER = 5;
const NAME_STRIDES = [2, 5, 10, 20, 50, 100];

interface Group {
  firstIndex: number;
  fromX: number;
  toX: number;
}

function barPath(
  centreX: number,
  width: number,
  top: number,
  bottom: number,
): string {
  const corner = px(Math.min(CORNER, width / 2, bottom - top));
  const arc = `a${corner} ${corner} 0 0 1 ${corner}`;
  return `M${px(centreX - width / 2)} ${bottom}V${px(top + corner)}${arc} ${-corner}h${px(width - 2 * corner)}${arc} ${corner}V${bottom}`;
}

/** The longest form that fits every group, or else the shortest form on every nth group. */
function groupNames(
  groups: Group[],
  series: Series,
  frame: Frame,
): ChartLabel[] {
  const labelsByForm = series
    .namesAt(0)
    .map((_, formIndex) =>
      groups.map(({firstIndex, fromX, toX}) =>
        underAxis(
          frame,
          series.namesAt(firstIndex)[formIndex] ?? '',
          (fromX + toX) / 2,
        ),
      ),
    );
  const shortestLabels = labelsByForm.at(-1) ?? [];
  const choices = [
    ...labelsByForm,
    ...NAME_STRIDES.map(stride =>
      shortestLabels.filter((_, index) => (index + 1) % stride === 0),
    ),
  ];
  return choices.find(labels => keepClear(labels, frame.fontSize)) ?? [];
}

/** One bar a point, from zero. */
export function drawBars(series: Series, frame: Frame): Drawing {
  const {points} = series;
  const groupCount = new Set(points.map(({group}) => group)).size;
  const gapSlots = groupCount < points.length ? GROUP_GAP_SLOTS : 0;
  const slots = points.length + (groupCount - 1) * gapSlots;
  const slot = Math.min(
    gapSlots ? WIDEST_BAR : WIDEST_SLOT,
    (frame.right - frame.left) / slots,
  );
  const barWidth = Math.min(
    WIDEST_BAR,
    slot - Math.max(1, slot * (gapSlots ? 0.06 : 0.16)),
  );

  const shapes: Drawing['shapes'] = [];
  const figures: ChartLabel[] = [];
  const groups: Group[] = [];
  let x = (frame.left + frame.right - (slots + 1) * slot) / 2;
  points.forEach(({value, role, group}, index) => {
    const open = groups.at(-1);
    x += slot;
    if (open && points[index - 1]?.group === group) {
      open.toX = x;
    } else {
      x += open ? gapSlots * slot : 0;
      groups.push({firstIndex: index, fromX: x, toX: x});
    }
    if (value !== null) {
      const top = frame.yOf(value);
      shapes.push({role, path: barPath(x, barWidth, top, frame.bottom)});
      figures.push(
        centred(frame, {
          role,
          text: series.figureAt(index),
          x,
          y: top - frame.fontSize / 2,
        }),
      );
    }
  });

  const shown = keepClear(figures, frame.fontSize)
    ? figures
    : figures.filter(({role}) => role === 'fastest');
  return {shapes, labels: [...shown, ...groupNames(groups, series, frame)]};
}
