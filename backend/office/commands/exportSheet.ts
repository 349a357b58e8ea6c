import { stat, writeFile } from 'node:fs/promises';
import type {
  ItemRecord,
  TeacherRecord,
} from '@remanso/core/validation/publishing';
import Papa from 'papaparse';
import { ITEM_MEDIA_FIELDS } from '../../src/publishing/catalog/mediaFields';
import { teacherFinder } from '../../src/publishing/catalog/teacherNames';
import { fetchList } from '../editorApi';
import { counted, printLines } from '../report';
import { STORED } from '../sheet/attachFiles';
import { FORMULA } from '../sheet/cells';
import { COLUMNS, headingOf, writeCell } from '../sheet/columns';

const fetchItems = async (): Promise<ItemRecord[]> => {
  const items: ItemRecord[] = [];
  let page: ItemRecord[];
  do {
    page = await fetchList('items', { after: items.at(-1)?.id });
    items.push(...page);
  } while (page.length);
  return items;
};

/** Each teacher's name by id, unless that name would find someone else. */
const fetchTeacherNames = async (): Promise<Map<string | null, string>> => {
  const teachers = await fetchList<TeacherRecord>('teachers');
  const find = teacherFinder(teachers);
  return new Map(
    teachers.map(({ id, name }) => [id, find(name) === id ? name : id]),
  );
};

export const exportSheet = async (
  path: string,
  { force }: { force?: boolean },
): Promise<void> => {
  if (/\.xlsx$/i.test(path)) {
    throw new Error('An export is CSV: name a .csv file.');
  }
  if (!force && (await stat(path).catch(() => null))?.size) {
    throw new Error(`${path} exists. Name another file, or add --force.`);
  }
  const items = await fetchItems();
  const teacherNames = await fetchTeacherNames();
  const rows = items.map(item => {
    item.teacher = teacherNames.get(item.teacher) ?? null;
    for (const field of ITEM_MEDIA_FIELDS) {
      item[field] &&= STORED + item[field];
    }
    return COLUMNS.map(column => writeCell(item[column]));
  });
  const csv = Papa.unparse([COLUMNS.map(headingOf), ...rows], {
    escapeFormulae: FORMULA,
  });
  // Without the BOM, Excel would garble the accents.
  await writeFile(path, `${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
  printLines([`Exported ${counted(items.length, 'item')} to ${path}.`]);
};
