import type {FC} from 'react';
import {Screen} from '../../components';

export const NewSessionContainer: FC = () => <Screen title="New session" />;
