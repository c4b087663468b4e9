import {sql} from 'kysely';
import type {Migration} from 'kysely';

export const accounts: Migration = {
  async up(db) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        display_name text not null,
        password_hash text not null,
        created_at timestamptz not null default now()
      );

      create table sessions (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        family_hash text not null unique,
        token_hash text not null,
        previous_hash text,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);

      create table codes (
        email text not null,
        purpose text not null,
        code_hash text not null,
        ip_hash text not null,
        tries integer not null,
        display_name text,
        password_hash text,
        expires_at timestamptz not null,
        primary key (email, purpose)
      );

      create table attempts (
        key text primary key,
        count integer not null,
        expires_at timestamptz not null
      );
    `.execute(db);
  },
};
