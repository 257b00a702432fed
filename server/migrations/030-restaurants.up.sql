CREATE TABLE restaurants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id text NOT NULL REFERENCES cities,
  name text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  category text NOT NULL,
  lat float8,
  lng float8,
  address text NOT NULL DEFAULT '',
  address_search_text text COLLATE "C" NOT NULL DEFAULT '',
  phone text,
  whatsapp text,
  website text,
  menu_url text,
  hours jsonb,
  external_place_id text UNIQUE,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
  is_suspected_chain boolean NOT NULL DEFAULT false,
  removal_reason text CHECK (removal_reason IN ('chain', 'duplicate', 'closed', 'other')),
  merged_into_id uuid REFERENCES restaurants,
  -- Set by a moderator's decision or edit, which an import must not undo.
  reviewed_at timestamptz,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CHECK (status <> 'active' OR (lat IS NOT NULL AND lng IS NOT NULL))
);
CREATE INDEX restaurants_city ON restaurants (city_id, search_text);
CREATE INDEX restaurants_name ON restaurants (search_text);
CREATE INDEX restaurants_author ON restaurants (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX restaurants_pending ON restaurants (created_at) WHERE status = 'pending';
