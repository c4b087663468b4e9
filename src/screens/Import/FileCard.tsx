import type {FC} from 'react';
import {countOf} from '../../../domain/format';
import {
  Card,
  CardHeading,
  Icon,
  ListRow,
  Notice,
  PagedRows,
  Skeleton,
} from '../../components';
import type {ImportPreview} from '../../services/import';
import {additionsOf} from './wording';

interface FileCardProps {
  fileName: string;
  refusal: string | undefined;
  preview: ImportPreview | null;
  isLoading: boolean;
}

const Verdict: FC<{preview: ImportPreview}> = ({preview}) => {
  const {problems, edits} = preview;
  if (problems.length === 0) {
    return (
      <Notice
        icon="check-circle"
        message={
          edits
            ? `Ready to import ${additionsOf(preview)}.`
            : 'You already have everything in this file. There is nothing to add.'
        }
      />
    );
  }
  return (
    <>
      <Notice
        error
        message={`Nothing can be imported until you mend ${countOf(problems.length, 'problem')} in the file. Then choose it again.`}
      />
      <PagedRows items={problems} first={10}>
        {({line, message}, index) => (
          <ListRow
            key={index}
            title={`Line ${line}`}
            detail={message}
            leading={<Icon name="close" size={20} color="danger" />}
          />
        )}
      </PagedRows>
    </>
  );
};

export const FileCard: FC<FileCardProps> = ({
  fileName,
  refusal,
  preview,
  isLoading,
}) => (
  <Card>
    <CardHeading icon="file-delimited-outline" title={fileName} />
    {refusal && <Notice error message={refusal} />}
    {!refusal && preview && <Verdict preview={preview} />}
    {!refusal && isLoading && <Skeleton />}
    {preview?.notes.map(note => (
      <Notice key={note} message={note} />
    ))}
  </Card>
);
