import {newId} from '../../domain/model';

/** A new record as a push carries it. */
export const change = (kind, data, more = {}) => ({
  kind,
  id: data.id,
  baseRevision: 0,
  draft: {id: newId(), edits: 1},
  updatedAt: 0,
  deleted: false,
  data,
  ...more,
});
