import type {FC} from 'react';
import type {Formatter} from '../../../domain/format';
import type {Segment} from '../../../domain/model';
import {Card, CardHeading, CourseDrawing} from '../../components';

interface CourseCardProps {
  segments: readonly Segment[];
  format: Formatter;
}

export const CourseCard: FC<CourseCardProps> = ({segments, format}) => (
  <Card>
    <CardHeading
      icon="flag-checkered"
      title="Set out the transmitters"
      detail="Timing begins when the first chip passes."
    />
    <CourseDrawing
      segments={segments}
      formatDistance={format.distanceWithUnit}
    />
  </Card>
);
