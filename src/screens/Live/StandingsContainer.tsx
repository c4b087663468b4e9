import {type FC, useCallback, useMemo} from 'react';
import {type ListRenderItem, useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useCardWidth} from '../../components';
import {useAppSelector} from '../../core';
import {AthleteRowContainer} from './AthleteRowContainer';
import {columnsFor} from './columns';
import {selectRankedIds} from './live.slice';
import {Standings, type StandingsProps} from './Standings';
import type {Scene} from './useScene';

interface StandingsContainerProps extends Pick<
  StandingsProps,
  'header' | 'footer'
> {
  scene: Scene;
  onOpenAthlete: (athleteId: string) => void;
}

/** Follows the order alone. Each row follows its own athlete. */
export const StandingsContainer: FC<StandingsContainerProps> = ({
  scene,
  header,
  footer,
  onOpenAthlete,
}) => {
  const athleteIds = useAppSelector(selectRankedIds, shallowEqual);
  const [width, onLayout] = useCardWidth();
  const {fontScale} = useWindowDimensions();
  const columns = useMemo(
    () => columnsFor(scene, width, fontScale),
    [scene, width, fontScale],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({item}) => (
      <AthleteRowContainer
        {...{scene, columns}}
        athleteId={item}
        onOpen={onOpenAthlete}
      />
    ),
    [scene, columns, onOpenAthlete],
  );
  return (
    <Standings
      {...{athleteIds, columns, renderRow, header, footer, onLayout}}
    />
  );
};
