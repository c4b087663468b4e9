import {
  type FC,
  type PropsWithChildren,
  useCallback,
  useMemo,
  useState,
} from 'react';
import type {View} from 'react-native';
import {useIsModalOpen} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core';
import {useKeys} from '../../hooks/useKeys';
import {selectGuide, tipPassed, tutorialEnded} from '../Onboarding/guide.slice';
import {TargetsContext} from './targets';
import {TipCard} from './TipCard';
import {TipOverlay} from './TipOverlay';
import {type TipName, TIPS} from './tips';

const LAST = TIPS.length - 1;

/**
 * Shows the next tip whose target is on the screen. The app stays usable beneath it, so a user
 * who runs ahead of the tips is met by those of the screen that they reach.
 */
export const TutorialContainer: FC<PropsWithChildren> = ({children}) => {
  const dispatch = useAppDispatch();
  const {tutorial, nextTip} = useAppSelector(selectGuide);
  const [views, setViews] = useState<Partial<Record<TipName, View>>>({});
  const isRunning = tutorial === 'running';
  const isCovered = useIsModalOpen();

  const index = TIPS.findIndex(({name}, at) => at >= nextTip && views[name]);
  const tip = isRunning && !isCovered ? TIPS[index] : undefined;
  const target = tip && views[tip.name];

  const end = useCallback(() => dispatch(tutorialEnded()), [dispatch]);
  const next = useCallback(
    () => dispatch(index === LAST ? tutorialEnded() : tipPassed(index)),
    [dispatch, index],
  );
  useKeys({back: tip && end});

  const offer = useCallback(
    (name: TipName, view: View) => {
      setViews(others => ({...others, [name]: view}));
      return () => {
        setViews(others => ({...others, [name]: undefined}));
        if (name === TIPS[LAST]?.name) {
          end();
        }
      };
    },
    [end],
  );
  const targets = useMemo(
    () => (isRunning ? {shown: tip?.name, offer} : null),
    [isRunning, tip, offer],
  );

  return (
    <TargetsContext value={targets}>
      {children}
      {target && (
        <TipOverlay key={tip.name} target={target}>
          <TipCard tip={tip} onNext={next} onSkip={end} />
        </TipOverlay>
      )}
    </TargetsContext>
  );
};
