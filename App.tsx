import type {FC} from 'react';
import {Text} from 'react-native';
import type {Platform} from './src/services/ports';
import {typography} from './src/utils/fonts';

interface AppProps {
  platform: Platform;
}

export const App: FC<AppProps> = () => (
  <Text style={typography.title}>Lapbeam</Text>
);
