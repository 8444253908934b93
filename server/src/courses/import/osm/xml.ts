// OpenStreetMap XML. Overpass writes the same structure in XML as in JSON, so both share one conversion.
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { BrokenFile, reading } from '../report';
import type { ElementSource } from './elements';
import { convertAnswer, type OverpassElement } from './overpass';

const ELEMENT_TYPES = ['node', 'way', 'relation'];

function parsePosition(
  latText: string | undefined,
  lonText: string | undefined,
  line: number,
): { lat: number; lon: number } {
  const [lat, lon] = [Number(latText || NaN), Number(lonText || NaN)];
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new BrokenFile(`Line ${line}: a position needs a lat from -90 to 90 and a lon from -180 to 180.`);
}

function addChild(element: OverpassElement, { name, attributes }: SaxesTagPlain, line: number): void {
  const { k = '', v, type = '', role = '', ref, lat, lon } = attributes;
  if (name === 'tag') (element.tags ??= {})[k] = v;
  if (name === 'member') (element.members ??= []).push({ type, ref: Number(ref), role });
  if (name === 'center') element.center = parsePosition(lat, lon, line);
  if (name === 'nd') {
    (element.nodes ??= []).push(Number(ref));
    const way = element.members?.at(-1) ?? element;
    (way.geometry ??= []).push(lat === undefined ? null : parsePosition(lat, lon, line));
  }
}

export function parseOsmXml(text: string): ElementSource {
  const elements: OverpassElement[] = [];
  const parser = new SaxesParser();
  let current: OverpassElement | undefined;
  let isOsm = false;
  let lastText = '';
  let remark: string | undefined;

  parser.on('opentag', (tag) => {
    const { id, lat, lon, action, visible } = tag.attributes;
    isOsm ||= tag.name === 'osm';
    if (!isOsm) throw new BrokenFile(`It starts with <${tag.name}>, where OpenStreetMap XML has <osm>.`);
    if (action === 'delete' || visible === 'false') return;

    if (ELEMENT_TYPES.includes(tag.name)) {
      current = { type: tag.name, id: Number(id), ...(tag.name === 'node' && parsePosition(lat, lon, parser.line)) };
    } else if (current) {
      addChild(current, tag, parser.line);
    }
  });
  parser.on('text', (content) => (lastText = content));
  parser.on('closetag', ({ name }) => {
    if (name === 'remark') remark = lastText.trim();
    if (name !== current?.type) return;
    // With no position on any <nd>, the way refers to the file's nodes.
    if (current.geometry?.every((position) => position === null)) current.geometry = undefined;
    elements.push(current);
    current = undefined;
  });

  reading('XML', () => parser.write(text).close());
  return convertAnswer({ remark, elements });
}
