import {sql} from 'kysely';
import type {Migration} from 'kysely';

export const shares: Migration = {
  async up(db) {
    await sql`
      create table shares (
        id uuid primary key default gen_random_uuid(),
        from_user_id uuid not null references users on delete cascade,
        to_user_id uuid references users on delete cascade,
        kind text not null,
        state text not null default 'pending',
        record_id uuid not null,
        preview text,
        payload text,
        created_at timestamptz not null default now(),
        check ((state = 'pending') = (payload is not null))
      );
      create index on shares (to_user_id, state, created_at);
      create index on shares (from_user_id);
    `.execute(db);
  },
};
