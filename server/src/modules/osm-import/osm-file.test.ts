import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseOsmFile } from './osm-file.js';

const tags = { amenity: 'cafe', name: 'Café Amélia' };
const point = { type: 'Point', coordinates: [-9.1, 38.7] };
const position = { lat: 38.7, lng: -9.1 };

function parseDocument(document: unknown) {
  return parseOsmFile(Buffer.from(JSON.stringify(document)));
}

describe('Overpass JSON', () => {
  test.each([
    ['a node', { type: 'node', lat: 38.7, lon: -9.1 }],
    ['a way with a center', { type: 'way', center: { lat: 38.7, lon: -9.1 } }],
    ['a way with a node list', { type: 'way', nodes: [7, 8, 7] }],
    [
      'a relation with bounds',
      {
        type: 'relation',
        bounds: { minlat: 38.6, minlon: -9.2, maxlat: 38.8, maxlon: -9 },
      },
    ],
  ])('reads %s', (_description, element) => {
    const corners = [
      { type: 'node', id: 7, lat: 38.6, lon: -9.2 },
      { type: 'node', id: 8, lat: 38.8, lon: -9 },
    ];
    const [result] = parseDocument({
      elements: [{ ...element, id: 1, tags }, ...corners],
    });
    expect(result).toEqual({ id: `${element.type}/1`, position, tags });
  });

  test('gives no position to a way whose nodes are not in the file', () => {
    expect(
      parseDocument({ elements: [{ type: 'way', id: 1, nodes: [7], tags }] }),
    ).toMatchObject([{ position: null }]);
  });

  test('rejects an unknown element type', () => {
    expect(() =>
      parseDocument({ elements: [{ type: 'Node', id: 1 }] }),
    ).toThrow('elements[0].type is "Node"');
  });

  test('rejects the partial result of a query that timed out', () => {
    expect(() =>
      parseDocument({ elements: [], remark: 'runtime error: Query timed out' }),
    ).toThrow(/incomplete.*timed out/);
  });
});

describe('GeoJSON', () => {
  const ring = [
    [-9.2, 38.6],
    [-9, 38.6],
    [-9, 38.8],
    [-9.2, 38.6],
  ];

  test.each([
    point,
    { type: 'Polygon', coordinates: [ring] },
    { type: 'MultiPolygon', coordinates: [[ring]] },
  ])('reads the center of a $type', geometry => {
    expect(
      parseDocument({
        features: [{ id: 'way/1', properties: tags, geometry }],
      }),
    ).toEqual([{ id: 'way/1', position, tags }]);
  });

  test.each([
    { '@id': 'way/1' },
    { id: 'w1' },
    { '@type': 'way', '@id': 1 },
    { osm_type: 'ways_poly', osm_id: '1' },
  ])('reads the id from %o', properties => {
    expect(
      parseDocument({ features: [{ properties, geometry: point }] }),
    ).toMatchObject([{ id: 'way/1' }]);
  });

  test('drops empty tags and cleans the others', () => {
    const properties = {
      name: ' Cafe\u0301\u00a0 Amélia\0',
      brand: null,
      phone: '',
      'addr:housenumber': 12,
    };
    const [result] = parseDocument({
      features: [{ properties, geometry: point }],
    });
    expect(result?.tags).toEqual({
      name: 'Café Amélia',
      'addr:housenumber': '12',
    });
  });

  test('names the first coordinate that is out of range', () => {
    const geometry = { type: 'Point', coordinates: [-1013000, 38.7] };
    expect(() =>
      parseDocument({ features: [{ properties: tags, geometry }] }),
    ).toThrow('features[0].geometry.coordinates[0] is -1013000');
  });
});

test('reads a file that starts with a byte order mark', () => {
  expect(parseOsmFile(Buffer.from('\ufeff{"elements": []}'))).toEqual([]);
});

test.each([
  ['empty', Buffer.from('')],
  ['XML', Buffer.from('<?xml version="1.0"?><osm/>')],
  ['truncated', Buffer.from('{"elements": [{"type": "no')],
  ['Latin-1', Buffer.from('{"elements": [], "name": "Café"}', 'latin1')],
])('rejects a file that is %s', (_description, contents) => {
  expect(() => parseOsmFile(contents)).toThrow(
    'The file is not complete UTF-8 JSON',
  );
});

test('rejects any other JSON with a message about the file', () => {
  const document = fc.oneof(
    fc.jsonValue(),
    fc.record({ elements: fc.array(fc.jsonValue(), { minLength: 1 }) }),
  );
  fc.assert(
    fc.property(document, value => {
      expect(() => parseDocument(value)).toThrow(/^The file /);
    }),
    { seed: 1 },
  );
});
