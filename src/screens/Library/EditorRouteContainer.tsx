import {type FC, type ReactNode, useState} from 'react';
import {contentOf, copyName, type RecordTypes} from '../../../domain/model';
import {selectLoaded, selectRecord, useAppSelector} from '../../core';
import {AbsentRecordContainer} from './AbsentRecordContainer';
import type {LibraryKind} from './shelves';

export interface EditorProps<Item> {
  /** What the form starts with. It has an id only where a record of the library is edited. */
  initial: Partial<Item>;
}

interface EditorRouteProps<Kind extends LibraryKind> {
  kind: Kind;
  id: string;
  copyOf?: string;
  Editor: FC<EditorProps<RecordTypes[Kind]>>;
}

/** Finds the record that an editor's address names. */
export const EditorRouteContainer = <Kind extends LibraryKind>({
  kind,
  id,
  copyOf,
  Editor,
}: EditorRouteProps<Kind>): ReactNode => {
  const isNew = id === 'new';
  const loading = useAppSelector(selectLoaded) === 'nothing';
  const stored = useAppSelector(state =>
    selectRecord(state, kind, isNew ? copyOf : id),
  );
  // A record that another device deletes keeps its form, and with it what the user has typed.
  // A change of account, which loads another library, does not.
  const [record, setRecord] = useState(stored);
  if ((stored || loading) && stored !== record) {
    setRecord(stored);
  }

  if (loading || !record) {
    return isNew && !loading ? (
      <Editor initial={{}} />
    ) : (
      <AbsentRecordContainer
        kind={kind}
        title={`${isNew ? 'New' : 'Edit'} ${kind}`}
      />
    );
  }
  const content = contentOf<RecordTypes[Kind]>(record);
  return (
    <Editor
      initial={
        isNew
          ? {...content, id: undefined, name: copyName(record.name)}
          : content
      }
    />
  );
};
