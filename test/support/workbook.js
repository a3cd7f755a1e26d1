import { strToU8, zipSync } from 'fflate';
import { columnLetter } from '#domain/property/imports.js';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** @param {unknown[][]} rows */
export function sheetXml(rows) {
  /** @type {(value: unknown, address: string) => string} */
  const cell = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  /** @type {(values: unknown[], y: number) => string} */
  const row = (values, y) =>
    `<row r="${y + 1}">${values.map((value, x) => cell(value, columnLetter(x) + (y + 1))).join('')}</row>`;
  return rows.map(row).join('');
}

/**
 * @param {Record<string, unknown[][] | string>} sheets Rows, or their XML, by sheet name.
 * @param {Record<string, string>} [shared] The XML of `styles` and `sharedStrings`.
 */
export function workbook(sheets, shared = {}) {
  const names = Object.keys(sheets);
  /** @type {(id: string, type: string, target: string) => string} */
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}.xml"/>`;
  const links = [
    ...names.map((_, i) => link(`r${i}`, 'worksheet', `worksheets/${i}`)),
    ...Object.keys(shared).map((kind) => link(kind, kind, kind)),
  ];
  const listed = names.map((name, i) => `<sheet name="${name}" sheetId="${i + 1}" r:id="r${i}"/>`);
  const parts = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${listed.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ...Object.entries(shared).map(([kind, xml]) => [`xl/${kind}.xml`, xml]),
    ...Object.values(sheets).map((rows, i) => [
      `xl/worksheets/${i}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : sheetXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }));
}
