import type { User } from '@remanso/core/model/account';
import {
  CEU_CATEGORY_NAMES,
  type CeuEntry,
} from '@remanso/core/model/teaching';
import { localize } from '@remanso/core/rules/language';
import { minutesOf } from '@remanso/core/rules/playback';
import Papa from 'papaparse';
import type { Context } from '../context';
import { verifyUrl } from '../learning/certificates';

const WORDS = {
  en: {
    course: 'Online course',
    training: 'Training',
    columns: [
      'Date',
      'Name',
      'Provider',
      'Title',
      'Kind',
      'Category',
      'CEU hours',
      'Minutes played',
      'Certificate serial',
      'Verification link',
    ],
  },
  es: {
    course: 'Curso en línea',
    training: 'Formación',
    columns: [
      'Fecha',
      'Nombre',
      'Proveedor',
      'Título',
      'Tipo',
      'Categoría',
      'Horas CEU',
      'Minutos reproducidos',
      'Serie del certificado',
      'Enlace de verificación',
    ],
  },
};

// The library's own pattern misses a formula that holds a line break.
const FORMULA = /^[=+\-@\t\r]/;

export const ledgerCsv = (
  context: Context,
  { displayName, language }: User,
  entries: CeuEntry[],
): string => {
  const words = WORDS[language];
  const rows = entries.map(({ certificate, secondsPlayed, ...entry }) => [
    entry.earnedOn,
    displayName,
    'Remanso',
    localize(entry.title, language),
    words[entry.source],
    localize(CEU_CATEGORY_NAMES[entry.category], language),
    entry.hours,
    secondsPlayed && minutesOf(secondsPlayed),
    certificate?.serial,
    certificate && verifyUrl(context, certificate.serial),
  ]);
  // Without the mark, Excel does not read the file as UTF-8.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([words.columns, ...rows], { escapeFormulae: FORMULA })
  );
};
