import type {FC} from 'react';
import {IconButton} from '../controls/IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  /** Such as "Search exercises". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField: FC<SearchFieldProps> = props => (
  <TextField
    {...props}
    bare
    role="searchbox"
    icon="magnify"
    placeholder={props.label}
    enterKeyHint="search"
    autoCapitalize="none"
    autoCorrect={false}
    button={
      props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="quiet"
          onPress={() => props.onChangeText('')}
        />
      )
    }
  />
);
