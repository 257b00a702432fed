import type { OsmElement, Tags } from '../modules/osm-import/osm-file.js';

/** A restaurant near the center of the default city. Consecutive ids are about 200 m apart. */
export function buildOsmNode(id: number, tags: Tags = {}): OsmElement {
  return {
    id: `node/${id}`,
    position: { lat: 30.2672 + id * 0.002, lng: -97.7431 },
    tags: { amenity: 'restaurant', name: 'Cocina Chelo', ...tags },
  };
}
