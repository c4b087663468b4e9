import type {FC} from 'react';
import {Card, CardHeading} from '../../components';
import {CorrectionList, type CorrectionListProps} from './CorrectionList';

export const CorrectionsCard: FC<CorrectionListProps> = props =>
  props.corrections.length > 0 && (
    <Card>
      <CardHeading
        title="Corrections"
        detail="Every pass is kept, so each of these can be undone."
      />
      <CorrectionList {...props} />
    </Card>
  );
