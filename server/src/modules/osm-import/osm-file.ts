import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  type Position,
} from '../geo/position.js';
import { cleanText } from '../text/schemas.js';

export type Tags = Record<string, string | undefined>;

export interface OsmElement {
  /** Such as `node/42`, the same in both file formats. Null if a GeoJSON feature has none. */
  id: string | null;
  position: Position | null;
  tags: Tags;
}

const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** GIS tools write absent tags as null and some tags as numbers. PostgreSQL stores neither NUL nor a lone surrogate. */
const tagsSchema = z
  .record(z.string(), z.unknown())
  .nullish()
  .transform((properties): Tags => {
    const entries = Object.entries(properties ?? {})
      .filter(
        ([, value]) => typeof value === 'string' || typeof value === 'number',
      )
      .map(
        ([key, value]) =>
          [
            key,
            cleanText(String(value).toWellFormed().replaceAll('\0', '')),
          ] as const,
      );
    return Object.fromEntries(entries.filter(([, value]) => value !== ''));
  });

const overpassElementSchema = z.object({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.int(),
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
  center: pointSchema.optional(),
  bounds: z
    .object({
      minlat: latitudeSchema,
      minlon: longitudeSchema,
      maxlat: latitudeSchema,
      maxlon: longitudeSchema,
    })
    .optional(),
  nodes: z.array(z.int()).default([]),
  tags: tagsSchema,
});

const overpassSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(overpassElementSchema),
});

const coordinateSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.number())
  .transform(([lng, lat]): Position => ({ lat, lng }));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: coordinateSchema }),
  z.object({
    type: z.literal(['MultiPoint', 'LineString']),
    coordinates: z.array(coordinateSchema),
  }),
  z.object({
    type: z.literal(['Polygon', 'MultiLineString']),
    coordinates: z.array(z.array(coordinateSchema)),
  }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(coordinateSchema))),
  }),
  z
    .object({ type: z.literal('GeometryCollection') })
    .transform(() => ({ coordinates: [] })),
]);

const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: tagsSchema,
      geometry: geometrySchema.nullish(),
    }),
  ),
});

/** Reads Overpass JSON or a GeoJSON FeatureCollection. Throws an error that names the first invalid value. */
export function parseOsmFile(contents: Uint8Array): OsmElement[] {
  const document = parseJson(contents);
  if (typeof document === 'object' && document !== null) {
    if ('elements' in document) {
      return readOverpassElements(parseDocument(overpassSchema, document));
    }
    if ('features' in document) {
      return readGeoJsonElements(parseDocument(geoJsonSchema, document));
    }
  }
  throw new Error(
    'The file is neither Overpass JSON, with "elements", nor a GeoJSON FeatureCollection, with "features".',
  );
}

function parseJson(contents: Uint8Array): unknown {
  try {
    return JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(contents),
    );
  } catch (error) {
    throw new Error(
      `The file is not complete UTF-8 JSON (${String(error)}). Export it as GeoJSON, or start the Overpass query with [out:json].`,
      { cause: error },
    );
  }
}

function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  document: object,
): z.output<Schema> {
  const result = schema.safeParse(document, { reportInput: true });
  if (!result.success) {
    const [problem] = result.error.issues.map(
      ({ path, input, message }) =>
        `${z.core.toDotPath(path)} is ${JSON.stringify(input)?.slice(0, 60) ?? 'missing'}: ${message}`,
    );
    throw new Error(`The file has an invalid value. ${problem}`);
  }
  return result.data;
}

function readOverpassElements({
  remark,
  elements,
}: z.output<typeof overpassSchema>): OsmElement[] {
  // A query that times out still responds with valid JSON, holding only part of the result.
  if (remark?.includes('error')) {
    throw new Error(
      `The file is incomplete, because the Overpass query failed: ${remark}`,
    );
  }

  const nodePositions = new Map<number, Position>();
  for (const { type, id, lat, lon } of elements) {
    if (type === 'node' && lat !== undefined && lon !== undefined) {
      nodePositions.set(id, { lat, lng: lon });
    }
  }

  function listPoints({
    type,
    id,
    center,
    bounds,
    nodes,
  }: z.output<typeof overpassElementSchema>): Position[] {
    if (center) {
      return [{ lat: center.lat, lng: center.lon }];
    }
    if (bounds) {
      return [
        { lat: bounds.minlat, lng: bounds.minlon },
        { lat: bounds.maxlat, lng: bounds.maxlon },
      ];
    }
    return (type === 'node' ? [id] : nodes).flatMap(
      nodeId => nodePositions.get(nodeId) ?? [],
    );
  }

  return elements.map(element => ({
    id: `${element.type}/${element.id}`,
    position: getCenter(listPoints(element)),
    tags: element.tags,
  }));
}

function readGeoJsonElements({
  features,
}: z.output<typeof geoJsonSchema>): OsmElement[] {
  return features.map(({ id, properties: tags, geometry }) => ({
    // The id as written by Overpass Turbo and osmtogeojson, osmium, and QuickOSM or HOT Export.
    id:
      [
        id,
        tags['@id'],
        tags.id,
        `${tags['@type']}/${tags['@id']}`,
        `${tags.osm_type}/${tags.osm_id}`,
      ]
        .map(parseElementId)
        .find(Boolean) ?? null,
    position: getCenter([geometry?.coordinates ?? []].flat(3)),
    tags,
  }));
}

function parseElementId(value: unknown): string | undefined {
  const [, initial, number] =
    /^([nwr])[a-z_]*\/?(\d+)$/.exec(String(value)) ?? [];
  const type = ['node', 'way', 'relation'].find(name => name[0] === initial);
  return type && `${type}/${number}`;
}

/** The center of the bounding box, as Overpass computes `center`, to OpenStreetMap's 7 decimals. */
function getCenter(points: Position[]): Position | null {
  const getMidpoint = (values: number[]) =>
    Number(((Math.min(...values) + Math.max(...values)) / 2).toFixed(7));
  return points.length === 0
    ? null
    : {
        lat: getMidpoint(points.map(point => point.lat)),
        lng: getMidpoint(points.map(point => point.lng)),
      };
}
