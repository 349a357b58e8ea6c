import { buffer } from 'node:stream/consumers';
import type { Language } from '@remanso/core/model/language';
import { range } from 'lodash-es';
import PDFDocument from 'pdfkit';
import { shippedPath } from '../paths';
import { addCoverPage } from './cover';
import { drawText, PAGE_HEIGHT, PAGE_WIDTH, type Pdf } from './layout';
import { addAssessmentPage, addTrackerPage, addWeekPages } from './pages';
import { JOURNAL_STRINGS } from './strings';
import { WEEK_THEMES } from './weekThemes';

const WEEKS_PER_REVIEW = 4;
const FOOTER_Y = 796;

/** Skips page index 0, the cover. */
const drawFooters = (pdf: Pdf, title: string): void => {
  for (const pageIndex of range(1, pdf.bufferedPageRange().count)) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, `Remanso · ${title}`, { style: 'caption', y: FOOTER_Y });
    drawText(pdf, String(pageIndex + 1), {
      style: 'caption',
      y: FOOTER_Y,
      align: 'right',
    });
  }
};

export const renderJournal = (language: Language): Promise<Buffer> => {
  const strings = JOURNAL_STRINGS[language];
  const weeks = WEEK_THEMES[language].map((theme, index) => ({
    ...theme,
    number: index + 1,
    label: `${strings.week.label} ${index + 1}`,
  }));
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: strings.title, Author: 'Remanso' },
  });
  pdf.registerFont('regular', shippedPath('assets/fonts/Inter-Regular.ttf'));
  pdf.registerFont('bold', shippedPath('assets/fonts/Inter-Bold.ttf'));

  addCoverPage(pdf, strings);
  addAssessmentPage(pdf, strings, strings.introduction);
  addTrackerPage(pdf, strings, weeks);
  for (const week of weeks) {
    addWeekPages(pdf, strings, week);
    if (week.number % WEEKS_PER_REVIEW === 0) {
      const firstWeekNumber = week.number - WEEKS_PER_REVIEW + 1;
      addAssessmentPage(pdf, strings, {
        ...strings.review,
        eyebrow: `${strings.review.eyebrow} ${firstWeekNumber}–${week.number}`,
      });
    }
  }
  drawFooters(pdf, strings.title);
  pdf.end();
  return buffer(pdf);
};
