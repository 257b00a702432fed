import type { Position } from '../../domain/distance.js';
import type { SearchTerm } from '../../domain/search-terms.js';
import type { Viewer } from '../../http/authentication.js';

export interface SearchScope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
  /** As typed. */
  query: string;
  /** At least one. */
  terms: SearchTerm[];
}

export interface RowRange {
  offset: number;
  limit: number;
}
