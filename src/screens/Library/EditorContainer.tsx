import {useIsFocused} from '@react-navigation/native';
import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import type {ExercisePlan} from '../../../domain/model';
import {
  Card,
  IconButton,
  Link,
  Notice,
  Screen,
  showToast,
} from '../../components';
import {selectRecord, useAppSelector} from '../../core';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {RECORD_SCREENS} from '../../hooks/useOpenRecord';
import type {FormControls} from '../../hooks/useRecordForm';
import {Routes} from '../../navigation/routes';
import {ShareContainer} from '../Share/ShareContainer';
import {ShareHintContainer} from '../Share/ShareHintContainer';
import {ConflictNoticeContainer} from '../Sync/ConflictNoticeContainer';
import {AbsentRecordContainer} from './AbsentRecordContainer';
import {DeleteRecordContainer} from './DeleteRecordContainer';
import {RunningSessionNoticeContainer} from './RunningSessionNoticeContainer';
import {SaveActions} from './SaveActions';
import {type LibraryKind, SHELVES} from './shelves';
import {useLibraryNavigation} from './useLibraryNavigation';

interface EditorContainerProps extends PropsWithChildren {
  kind: LibraryKind;
  initial: {id?: string; name?: string};
  form: FormControls;
  /** What the Share action sends. */
  shared?: ExercisePlan;
  aside?: ReactNode;
}

/** The screen around a library form: save, duplicate, share, delete, and the question on leaving. */
export const EditorContainer: FC<EditorContainerProps> = ({
  kind,
  initial,
  form,
  shared,
  aside,
  children,
}) => {
  const {id, name} = initial;
  const {shelf, onDelete} = SHELVES[kind];
  const navigation = useLibraryNavigation();
  const {discardDialog, allowLeaving} = useDiscardGuard(form.dirty);
  const isGone = useAppSelector(
    state => Boolean(id) && !selectRecord(state, kind, id),
  );
  const isFocused = useIsFocused();

  const leaveSaved = useEffectEvent(() => {
    allowLeaving();
    showToast(`Saved the ${kind}`);
    if (id) {
      navigation.goBack();
    } else {
      navigation.popTo(Routes.LIBRARY, {shelf});
    }
  });
  useEffect(() => {
    if (form.isSaved) {
      leaveSaved();
    }
  }, [form.isSaved]);

  function returnToLibrary(): void {
    allowLeaving();
    navigation.popTo(Routes.LIBRARY, {shelf});
  }

  const title = `${id ? 'Edit' : 'New'} ${kind}`;
  if (isGone && isFocused && !form.dirty) {
    return <AbsentRecordContainer kind={kind} title={title} />;
  }

  return (
    <Screen
      title={title}
      aside={aside}
      actions={
        <>
          <SaveActions kind={kind} form={form}>
            {id && (
              <>
                <DeleteRecordContainer
                  kind={kind}
                  id={id}
                  title={`Delete ${name}?`}
                  message={onDelete}
                  onLeave={returnToLibrary}
                />
                <IconButton
                  outlined
                  icon="content-copy"
                  label={`Duplicate ${kind}`}
                  onPress={() =>
                    navigation.replace(RECORD_SCREENS[kind], {
                      id: 'new',
                      copyOf: id,
                    })
                  }
                />
              </>
            )}
            {shared && (
              <ShareContainer
                form="icon"
                subject={{kind: 'exercise', exercise: shared}}
              />
            )}
          </SaveActions>
          {shared && <ShareHintContainer />}
        </>
      }>
      {id && <ConflictNoticeContainer kind={kind} id={id} />}
      {id && <RunningSessionNoticeContainer kind={kind} id={id} />}
      {form.isStale && (
        <Card>
          <Notice
            message={`This ${kind} was ${isGone ? 'deleted' : 'changed'} while you were editing. Saving keeps yours as a copy.`}>
            <Link label="Discard mine" onPress={form.reset} />
          </Notice>
        </Card>
      )}
      {children}
      {discardDialog}
    </Screen>
  );
};
