import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, type Document, type Element, type Node } from '@xmldom/xmldom';

import { mapInSlices, type Progress } from '../../domain/progress';
import { decode } from '../text';
import { inDegrees, orDamaged, type RawFeature, type RawLayer } from './types';

/** Exporters often use these prefixes without declaring them. */
const USUAL_PREFIXES = {
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};
const BATCH_CHARACTERS = 5000;
const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?`;
const LONE_NUMBER = new RegExp(`^${NUMBER}$`, 'i');
const TUPLE = new RegExp(`^${NUMBER}(?:,${NUMBER}){1,2},?$`, 'i');

function parse(text: string, xmlns: Record<string, string> = USUAL_PREFIXES): Document {
  return orDamaged('file', () =>
    new DOMParser({ xmlns, locator: false, onError: () => undefined }).parseFromString(text, 'text/xml'),
  );
}

const elementsOf = (parent: Document | Element, name: string) =>
  Array.from(parent.getElementsByTagName(name));

/**
 * Lifts the placemarks out in small batches, and leaves a `<batch>` in the place of each. Parsed whole, a large KML
 * would hold a phone's screen still for a minute.
 */
function split(text: string): { outline: string; batches: string[] } {
  const marks = /<!--|<!\[CDATA\[|<Placemark[\s>]|<\/Placemark\s*>/g;
  const batches: string[] = [];
  let [outline, taken, start] = ['', 0, -1];
  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark[0].startsWith('<!')) {
      const end = text.indexOf(mark[0] === '<!--' ? '-->' : ']]>', marks.lastIndex);
      marks.lastIndex = end < 0 ? text.length : end;
    } else if (mark[0].startsWith('<P')) {
      start = mark.index;
    } else if (start >= taken) {
      const between = text.slice(taken, start).trim();
      if (between || (batches.at(-1)?.length ?? Infinity) > BATCH_CHARACTERS)
        outline += `${between}<batch at="${batches.push('') - 1}"/>`;
      taken = marks.lastIndex;
      batches[batches.length - 1] += text.slice(start, taken);
    }
  }
  return { outline: outline + text.slice(taken), batches };
}

function folderOf({ parentNode }: Node): string {
  if (!parentNode) return '';
  const name = Array.from(parentNode.childNodes).find(({ nodeName }) => nodeName === 'name');
  return name?.textContent?.trim() || folderOf(parentNode);
}

/** Layout tools export a turbine as a 3D model, which the converter passes over. */
function pinModels(document: Document): void {
  for (const model of elementsOf(document, 'Model')) {
    const parent = model.parentNode as Element;
    const pair = ['longitude', 'latitude'].map((name) => elementsOf(model, name)[0]?.textContent);
    if (!pair.every(Boolean) || elementsOf(parent, 'Point').length > 0) continue;
    const point = parent.appendChild(document.createElement('Point'));
    point.appendChild(document.createElement('coordinates')).textContent = pair.join();
  }
}

function placemarksIn(document: Document): RawFeature[] {
  pinModels(document);
  for (const element of elementsOf(document, 'coordinates')) {
    const tuples = element.textContent?.replace(/\s+/g, ' ').replace(/ , ?|, /g, ',') ?? '';
    // The converter drops a tuple that it cannot read, and reads `12,5,54,6` as 12° E, 5° N.
    const odd = tuples.split(' ').find((tuple) => tuple && !TUPLE.test(tuple));
    if (odd)
      throw new Error(`The KML has coordinates that are not longitude,latitude: “${odd.slice(0, 40)}”.`);
    element.textContent = tuples;
  }
  return orDamaged('file', () => kml(document)).features;
}

async function readKml(text: string, progress: Progress): Promise<RawFeature[]> {
  const { outline, batches } = split(text);
  const document = parse(outline);
  const declared = [...outline.matchAll(/xmlns:(\w+)\s*=\s*["']([^"']+)/g)].map((match) => match.slice(1));
  const xmlns = { ...USUAL_PREFIXES, ...Object.fromEntries(declared) };
  const schemas = elementsOf(document, 'Schema').join('');
  const groups = await mapInSlices(
    elementsOf(document, 'batch'),
    (batch) => {
      const folder = folderOf(batch);
      const placemarks = batches[Number(batch.getAttribute('at'))] ?? '';
      return placemarksIn(parse(`<kml>${schemas}${placemarks}</kml>`, xmlns)).map((feature) => ({
        ...feature,
        folder,
      }));
    },
    progress,
  );
  return groups.flat();
}

function readGpx(text: string): RawFeature[] {
  const document = parse(text);
  for (const point of ['wpt', 'rtept', 'trkpt'].flatMap((name) => elementsOf(document, name))) {
    for (const axis of ['lat', 'lon']) {
      // The converter drops a point that it cannot read, and reads `56,25` as 56.
      const written = point.getAttribute(axis) ?? '';
      const degrees = written.trim().replace(',', '.');
      if (!LONE_NUMBER.test(degrees))
        throw new Error(`The GPX has a point whose ${axis} is not a number: “${written.slice(0, 40)}”.`);
      if (degrees !== written) point.setAttribute(axis, degrees);
    }
  }
  return orDamaged('file', () => gpx(document)).features;
}

export async function readXml(bytes: Uint8Array, encoding: string, progress: Progress): Promise<RawLayer> {
  const written = decode(bytes, encoding).trim();
  const [, prefix, root] = /<(\w+:)?(kml|gpx)[\s>]/.exec(written.slice(0, 5000)) ?? [];
  if (!root) throw new Error('The file holds neither KML nor GPX.');
  // The converter knows elements only by their bare names.
  const text = prefix ? written.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : written;
  return inDegrees(root === 'kml' ? await readKml(text, progress) : readGpx(text));
}
