import {sql} from 'kysely';
import type {Migration} from 'kysely';

export const revisions: Migration = {
  async up(db) {
    await sql`
      alter table sync_counters alter revision type bigint;
      alter table records
        alter revision type bigint,
        alter created_revision type bigint;

      create table revision_spans (
        owner_id uuid not null references users on delete cascade,
        first bigint not null,
        last bigint not null,
        primary key (owner_id, first)
      );
      insert into revision_spans select owner_id, 0, revision from sync_counters;
    `.execute(db);
  },
};
