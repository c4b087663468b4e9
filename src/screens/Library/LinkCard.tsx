import type {FC, ReactNode} from 'react';
import {Card, CardHeading, Icon} from '../../components';
import type {IconName} from '../../utils';

interface LinkCardProps {
  icon?: IconName;
  /** Rendered instead of `icon`. */
  leading?: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
}

export const LinkCard: FC<LinkCardProps> = ({onPress, ...heading}) => (
  <Card onPress={onPress}>
    <CardHeading {...heading}>
      <Icon name="chevron-right" color="quiet" />
    </CardHeading>
  </Card>
);
