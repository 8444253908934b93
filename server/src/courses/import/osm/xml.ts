import { SaxesParser } from 'saxes';
import { BrokenFile, reading } from '../report';
import { sourceOf, type ElementSource, type OsmElement } from './elements';

export function parseOsmXml(text: string): ElementSource {
  const elements: OsmElement[] = [];
  const parser = new SaxesParser();
  let current: OsmElement | undefined;
  let isOsm = false;

  parser.on('opentag', ({ name, attributes }) => {
    const { k = '', v, type = '', role = '', action, visible } = attributes;
    const [id = NaN, ref = NaN, lat = NaN, lon = NaN] = ['id', 'ref', 'lat', 'lon'].map((key) =>
      Number(attributes[key]),
    );
    isOsm ||= name === 'osm';
    if (!isOsm) throw new BrokenFile(`It starts with <${name}>, where OpenStreetMap XML has <osm>.`);
    if (action === 'delete' || visible === 'false') return;

    if (name === 'node' && !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new BrokenFile(`Line ${parser.line}: a node needs a lat from -90 to 90 and a lon from -180 to 180.`);
    }
    if (name === 'node') current = { type: name, id, lat, lon };
    if (name === 'way') current = { type: name, id, refs: [] };
    if (name === 'relation') current = { type: name, id, members: [] };
    if (name === 'tag' && current) current.tags = Object.assign(current.tags ?? {}, { [k]: v });
    if (name === 'nd' && current?.type === 'way') current.refs.push(ref);
    if (name === 'member' && current?.type === 'relation') current.members.push({ type, ref, role });
  });
  parser.on('closetag', ({ name }) => {
    if (name !== current?.type) return;
    elements.push(current);
    current = undefined;
  });

  reading('XML', () => parser.write(text).close());
  return sourceOf(elements);
}
