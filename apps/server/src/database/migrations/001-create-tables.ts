import { sql, type Kysely } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE usage_counters (
      owner_id uuid NOT NULL,
      kind text NOT NULL,
      period_start date NOT NULL,
      usage_count integer NOT NULL,
      reservation_ids uuid[] NOT NULL DEFAULT '{}',
      PRIMARY KEY (period_start, owner_id, kind)
    );

    CREATE TABLE free_traffic_counters (
      hour_start timestamptz PRIMARY KEY,
      usage_count integer NOT NULL
    );

    CREATE TABLE purchases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      store text NOT NULL,
      store_purchase_id text NOT NULL,
      environment text NOT NULL,
      plan text NOT NULL,
      entitled_until timestamptz,
      will_renew boolean NOT NULL,
      replaced_store_purchase_id text,
      checked_at timestamptz NOT NULL,
      next_check_at timestamptz,
      UNIQUE (store, store_purchase_id)
    );
    CREATE INDEX ON purchases (store, replaced_store_purchase_id);
    CREATE INDEX ON purchases (next_check_at);

    CREATE TABLE purchase_links (
      purchase_id uuid NOT NULL REFERENCES purchases ON DELETE CASCADE,
      anon_id uuid NOT NULL,
      linked_at timestamptz NOT NULL,
      PRIMARY KEY (purchase_id, anon_id)
    );
    CREATE INDEX ON purchase_links (anon_id);

    CREATE TABLE store_notifications (
      store text NOT NULL,
      notification_id text NOT NULL,
      processed_at timestamptz NOT NULL,
      PRIMARY KEY (store, notification_id)
    );

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reason text NOT NULL,
      reply text,
      created_at timestamptz NOT NULL
    );
  `.execute(database);
}
