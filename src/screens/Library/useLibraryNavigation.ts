import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {LibraryStackParams} from '../../navigation/routes';

export const useLibraryNavigation =
  (): NativeStackNavigationProp<LibraryStackParams> => useNavigation();
