import type {FC} from 'react';
import {Button, Text} from '../../components';

interface WayOutProps {
  message: string;
  label: string;
  busy?: boolean;
  onPress: () => void;
}

/** For those who cannot fill in the form above it. */
export const WayOut: FC<WayOutProps> = ({message, ...button}) => (
  <>
    <Text variant="caption" color="quiet" align="center">
      {message}
    </Text>
    <Button variant="dark" {...button} />
  </>
);
