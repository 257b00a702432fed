CREATE TABLE menu_drafts (
  id uuid PRIMARY KEY,
  restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'published', 'discarded', 'withdrawn')),
  source text NOT NULL CHECK (source IN ('website', 'owner')),
  is_crawled boolean NOT NULL,
  previous_draft_id uuid REFERENCES menu_drafts ON DELETE SET NULL,
  pages jsonb NOT NULL,
  lines jsonb NOT NULL,
  warnings text[] NOT NULL,
  publication jsonb,
  read_at timestamptz NOT NULL,
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX menu_drafts_restaurant ON menu_drafts (restaurant_id, created_at);
CREATE INDEX menu_drafts_status ON menu_drafts (status, created_at);
CREATE INDEX menu_drafts_previous ON menu_drafts (previous_draft_id) WHERE previous_draft_id IS NOT NULL;
CREATE UNIQUE INDEX menu_drafts_one_pending_crawl ON menu_drafts (restaurant_id) WHERE status = 'pending' AND is_crawled;

-- The pictures of a pending draft's source. They are deleted at review, so they need no place in the media directory.
CREATE TABLE menu_draft_images (
  draft_id uuid REFERENCES menu_drafts ON DELETE CASCADE,
  index smallint,
  jpeg bytea NOT NULL,
  PRIMARY KEY (draft_id, index)
);

CREATE TABLE website_readings (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
  status text NOT NULL,
  detail text,
  read_at timestamptz
);
