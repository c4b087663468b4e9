import type {FC} from 'react';
import {Screen} from '../../components';

export const LibraryContainer: FC = () => <Screen title="Library" />;
