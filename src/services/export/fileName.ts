import type {Workout} from '../../../domain/model';

/** At four bytes a letter, this keeps a name within the 255 bytes that file systems allow. */
const LONGEST_TITLE = 50;
/** What Windows forbids, what would cut a `file://` address short, and what cannot be seen. */
const UNSAFE = /[\\/:*?"<>|#%\p{Cc}\p{Cf}\p{Cs}]+/gu;

/** The date comes first, so that files sort by it and no title can make a hidden or reserved name. */
export function baseNameOf({title, localDate, localTime}: Workout): string {
  const safeTitle = Array.from(title.replace(UNSAFE, '-'))
    .slice(0, LONGEST_TITLE)
    .join('');
  return `${localDate} ${localTime.replace(':', '')} ${safeTitle}`.replace(
    /[\s.-]+$/,
    '',
  );
}
