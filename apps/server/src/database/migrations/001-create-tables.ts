import { sql, type Kysely } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE usage_counters (
      anon_id uuid NOT NULL,
      kind text NOT NULL,
      tier text NOT NULL,
      period_start date NOT NULL,
      usage_count integer NOT NULL,
      PRIMARY KEY (period_start, anon_id, kind, tier)
    );

    CREATE TABLE free_traffic_counters (
      hour_start timestamptz PRIMARY KEY,
      usage_count integer NOT NULL
    );

    CREATE TABLE purchases (
      store text NOT NULL,
      purchase_id text NOT NULL,
      environment text NOT NULL,
      plan text NOT NULL,
      entitled_until timestamptz,
      will_renew boolean NOT NULL,
      needs_acknowledgement boolean NOT NULL,
      replaced_purchase_id text,
      checked_at timestamptz NOT NULL,
      PRIMARY KEY (store, purchase_id)
    );
    CREATE INDEX ON purchases (store, replaced_purchase_id);

    CREATE TABLE purchase_links (
      store text NOT NULL,
      purchase_id text NOT NULL,
      anon_id uuid NOT NULL,
      linked_at timestamptz NOT NULL,
      PRIMARY KEY (store, purchase_id, anon_id),
      FOREIGN KEY (store, purchase_id) REFERENCES purchases ON DELETE CASCADE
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
