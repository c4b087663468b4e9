import type {FC} from 'react';
import {View} from 'react-native';
import {Circle, Rect} from 'react-native-svg';
import {radius, useTheme} from '../../utils';
import {ContentLoader} from './ContentLoader';

interface SkeletonProps {
  /** Starts with the shape of a card's heading. */
  heading?: boolean;
  rows?: number;
  rowHeight?: number;
}

const HEADING_HEIGHT = 56;
const GAP = 6;

/** Stands in for a card's content while that loads. */
export const Skeleton: FC<SkeletonProps> = ({
  heading,
  rows = 3,
  rowHeight = 56,
}) => {
  const {colors} = useTheme();
  const topOf = (row: number): number =>
    (heading ? HEADING_HEIGHT : 0) + row * (rowHeight + GAP);
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ContentLoader
        width="100%"
        height={topOf(rows) - GAP}
        backgroundColor={colors.inset}
        foregroundColor={colors.line}>
        {heading && <Circle cx={22} cy={22} r={22} />}
        {heading && <Rect x={54} y={5} width="45%" height={14} rx={7} />}
        {heading && <Rect x={54} y={28} width="30%" height={10} rx={5} />}
        {Array.from({length: rows}, (_, row) => (
          <Rect
            key={row}
            y={topOf(row)}
            width="100%"
            height={rowHeight}
            rx={radius.row}
          />
        ))}
      </ContentLoader>
    </View>
  );
};
