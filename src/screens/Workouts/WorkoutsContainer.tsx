import type {FC} from 'react';
import {Screen} from '../../components';

export const WorkoutsContainer: FC = () => <Screen title="Workouts" />;
