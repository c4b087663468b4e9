import {sql} from 'kysely';
import type {Migration} from 'kysely';

export const sync: Migration = {
  async up(db) {
    await sql`
      create table sync_counters (
        owner_id uuid primary key references users on delete cascade,
        revision bigint not null,
        stored_bytes bigint not null default 0
      );

      create table revision_spans (
        owner_id uuid not null references users on delete cascade,
        first bigint not null,
        last bigint not null,
        primary key (owner_id, first)
      );

      create table records (
        owner_id uuid not null references users on delete cascade,
        id uuid not null,
        kind text not null,
        revision bigint not null,
        created_revision bigint not null,
        updated_at timestamptz not null,
        data text,
        chip_id text,
        detection_count integer not null,
        receipts json not null,
        primary key (owner_id, id),
        unique (owner_id, revision),
        unique (owner_id, chip_id) deferrable
      );

      create table detection_batches (
        owner_id uuid not null references users on delete cascade,
        workout_id uuid not null,
        index integer not null,
        detection_count integer not null,
        packed text not null,
        primary key (owner_id, workout_id, index)
      );
      -- Packed text does not compress further, so PostgreSQL need not try.
      alter table detection_batches alter packed set storage external;

      create table uploads (
        owner_id uuid not null references users on delete cascade,
        workout_id uuid not null,
        expires_at timestamptz not null,
        primary key (owner_id, workout_id)
      );
    `.execute(db);
  },
};
