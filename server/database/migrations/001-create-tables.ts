export const CREATE_TABLES = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    guess_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  -- The json columns are text because jsonb refuses NUL and lone surrogates, even when escaped.
  CREATE TABLE ideas (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection text NOT NULL CHECK (collection IN ('sync', 'backup')),
    id uuid NOT NULL,
    updated_at text NOT NULL,
    folder_id text,
    remote_keys text[] NOT NULL,
    byte_count integer NOT NULL,
    json text NOT NULL,
    PRIMARY KEY (user_id, collection, id)
  );

  CREATE TABLE folder_lists (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    json text NOT NULL
  );

  CREATE TABLE media (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    remote_key text NOT NULL,
    is_complete boolean NOT NULL,
    byte_count bigint NOT NULL,
    md5 text,
    retain_until timestamptz NOT NULL,
    UNIQUE (user_id, remote_key, is_complete)
  );

  CREATE TABLE purchases (
    store text NOT NULL CHECK (store IN ('apple', 'google')),
    purchase_id text NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    purchased_at timestamptz NOT NULL,
    reported_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    is_revoked boolean NOT NULL,
    PRIMARY KEY (store, purchase_id)
  );
  CREATE INDEX ON purchases (user_id);

  -- rate-limiter-flexible defines these columns and their order.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
