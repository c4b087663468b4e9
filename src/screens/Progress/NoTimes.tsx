import type {FC} from 'react';
import {Button, EmptyState, Link, Notice} from '../../components';

interface NoTimesProps {
  message: string;
  onStart: () => void;
}

export const NoTimes: FC<NoTimesProps> = ({message, onStart}) => (
  <EmptyState title="No times yet" message={message}>
    <Button icon="play" label="Start a session" onPress={onStart} />
  </EmptyState>
);

export const NoTimesInPeriod: FC<{onShowAll: () => void}> = ({onShowAll}) => (
  <Notice message="No times in this period.">
    <Link label="Show all" onPress={onShowAll} />
  </Notice>
);
