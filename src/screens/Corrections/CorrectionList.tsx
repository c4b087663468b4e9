import type {FC} from 'react';
import type {CorrectionInWords} from '../../../domain/history';
import type {Correction} from '../../../domain/model';
import {Link, ListRow, PagedRows} from '../../components';

export interface CorrectionListProps {
  corrections: readonly CorrectionInWords[];
  onUndo: (correction: Correction) => void;
}

const INITIAL_ROW_COUNT = 20;

export const CorrectionList: FC<CorrectionListProps> = ({
  corrections,
  onUndo,
}) => (
  <PagedRows items={corrections} first={INITIAL_ROW_COUNT}>
    {({correction, title, detail}) => (
      <ListRow key={JSON.stringify(correction)} title={title} detail={detail}>
        <Link
          label="Undo"
          aria-label={`Undo: ${title}`}
          onPress={() => onUndo(correction)}
        />
      </ListRow>
    )}
  </PagedRows>
);
