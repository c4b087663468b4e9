import type {FC} from 'react';
import {IconButton, Link, Notice, Row} from '../../components';
import {
  selectLoaded,
  selectRecords,
  useAppDispatch,
  useAppSelector,
} from '../../core';
import {
  selectGuide,
  tutorialEnded,
  tutorialStarted,
} from '../Onboarding/guide.slice';

/** One row that offers the tutorial, until it is answered or there is a first workout. */
export const TutorialOfferContainer: FC = () => {
  const dispatch = useAppDispatch();
  const isOffered = useAppSelector(
    state =>
      selectGuide(state).tutorial === 'offered' &&
      selectLoaded(state) === 'all' &&
      selectRecords(state, 'workout').length === 0,
  );

  return (
    isOffered && (
      <Notice icon="school-outline" message="New here?">
        <Row gap={0}>
          <Link
            label="Take the tour"
            onPress={() => dispatch(tutorialStarted())}
          />
          <IconButton
            icon="close"
            label="No tour, thanks"
            color="quiet"
            iconSize={20}
            onPress={() => dispatch(tutorialEnded())}
          />
        </Row>
      </Notice>
    )
  );
};
