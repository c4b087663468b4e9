import {sizeToFit} from '../../components/cards/stat';

export interface Size {
  width: number;
  height: number;
}

export const TILE_GAP = 8;
/** The room above the digits, for rank, name and gap. */
export const TILE_HEAD = 46;
const TILE_SIDES = 28;

/** The height of a digit and a little air, as a share of the font's size. */
const HEIGHT_EM = 0.86;
const SMALLEST = 16;

/** The largest font at which a figure fits a tile. */
export const digitSize = ({width, height}: Size, figure: string): number =>
  Math.max(
    SMALLEST,
    Math.min(
      sizeToFit(figure, width - TILE_SIDES),
      Math.floor((height - TILE_HEAD) / HEIGHT_EM),
    ),
  );

/** Tiles stand in one column or in two, whichever shows `figure` larger. */
export function tileSize(room: Size, count: number, figure: string): Size {
  const share = (length: number, parts: number): number =>
    Math.floor((length - (parts - 1) * TILE_GAP) / parts);
  const inColumns = (columns: number): Size => ({
    width: share(room.width, columns),
    height: share(room.height, Math.ceil(count / columns)),
  });
  const [one, two] = [inColumns(1), inColumns(2)];
  return digitSize(two, figure) > digitSize(one, figure) ? two : one;
}
