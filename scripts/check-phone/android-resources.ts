import { readdirSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { readText } from './tools';

const RESOURCE_FILE = /res\/([a-z]+)[^/]*\/(\w+)\.\w+$/g;
const VALUE = /<(color|string|style) name="(\w+)"/g;
/** Names that start with `abc_` are AppCompat's. */
const REFERENCE = /@([a-z]+)\/(?!abc_)(\w+)(?![\w*])/g;

function resourcesIn(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `@${type}/${name}`);
}

export function checkAndroidResources(folder: string): string[] {
  const files = readdirSync(`${folder}/app/src`, { recursive: true, encoding: 'utf8' });
  const documents = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => ({ file, xml: readText(`${folder}/app/src/${file}`) }));
  const defined = [
    ...files.flatMap((file) => resourcesIn(file, RESOURCE_FILE)),
    ...documents.flatMap(({ xml }) => resourcesIn(xml, VALUE)),
  ];

  return documents.flatMap(({ file, xml }) => {
    const validity = XMLValidator.validate(xml);
    if (validity !== true) return `${file} is not well formed: ${validity.err.msg}`;
    return resourcesIn(xml, REFERENCE)
      .filter((resource) => !defined.includes(resource))
      .map((resource) => `${file} names ${resource}, which does not exist.`);
  });
}
