CREATE TABLE coupons (
  id text PRIMARY KEY,
  -- The SHA-256 of `file`. Its uniqueness makes a retried upload store one copy.
  content_hash bytea NOT NULL UNIQUE,
  file bytea NOT NULL,
  -- The fields that the link page shows, so that it need not decode the file.
  summary jsonb NOT NULL,
  created_on date NOT NULL DEFAULT current_date
);
