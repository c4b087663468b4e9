import type {Generated} from 'kysely';
import type {ShareAnswer, ShareKind} from '../../domain/api';

export interface SharesTable {
  id: Generated<string>;
  from_user_id: string;
  /** Null where the address has no account. Such a row reaches nobody, and is swept away. */
  to_user_id: string | null;
  kind: ShareKind;
  state: Generated<'pending' | ShareAnswer>;
  /** The id of the recipient's copy. */
  record_id: string;
  /** A `SharePreview` and a `SharedRecord` as JSON, until the share is answered. */
  preview: string | null;
  payload: string | null;
  created_at: Generated<Date>;
}
