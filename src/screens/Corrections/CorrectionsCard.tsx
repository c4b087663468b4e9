import {type FC, useState} from 'react';
import type {CorrectionInWords} from '../../../domain/history';
import type {Correction} from '../../../domain/model';
import {Card, CardHeading, Link, ListRow} from '../../components';
import {RowList} from './RowList';

interface CorrectionsCardProps {
  corrections: readonly CorrectionInWords[];
  onUndo: (correction: Correction) => void;
}

const PAGE = 20;

export const CorrectionsCard: FC<CorrectionsCardProps> = ({
  corrections,
  onUndo,
}) => {
  const [shown, setShown] = useState(PAGE);
  return (
    corrections.length > 0 && (
      <Card>
        <CardHeading
          title="Corrections"
          detail="Every pass is kept, so each of these can be undone."
        />
        <RowList>
          {corrections.slice(0, shown).map(({correction, title, detail}) => (
            <ListRow
              key={JSON.stringify(correction)}
              title={title}
              detail={detail}>
              <Link
                label="Undo"
                aria-label={`Undo: ${title}`}
                onPress={() => onUndo(correction)}
              />
            </ListRow>
          ))}
          {corrections.length > shown && (
            <Link
              label="Show earlier ones"
              onPress={() => setShown(shown + PAGE)}
            />
          )}
        </RowList>
      </Card>
    )
  );
};
