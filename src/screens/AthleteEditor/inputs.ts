import type {TextInputProps} from 'react-native';

const AS_TYPED = {autoCorrect: false, autoComplete: 'off'} as const;

export const NAME_INPUT = {
  ...AS_TYPED,
  autoCapitalize: 'words',
} satisfies TextInputProps;

export const CHIP_INPUT = {
  ...AS_TYPED,
  autoCapitalize: 'characters',
} satisfies TextInputProps;
