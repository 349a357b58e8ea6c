import { daysInWeek } from 'date-fns/constants';
import { range } from 'lodash-es';
import {
  BLOCK_GAP,
  drawCallout,
  drawCircles,
  drawDotGrid,
  drawFields,
  drawQuestion,
  drawRatings,
  RATING_MAX,
} from './blocks';
import {
  CONTENT_BOTTOM,
  CONTENT_RIGHT,
  drawRule,
  drawText,
  MARGIN,
  type Pdf,
} from './layout';
import type { JournalStrings } from './strings';
import type { WeekTheme } from './weekThemes';

interface PageHeader {
  eyebrow: string;
  title: string;
  description?: string;
}

interface Week extends WeekTheme {
  /** For example "Week 3". */
  label: string;
}

const addPageWithHeader = (
  pdf: Pdf,
  { eyebrow, title, description }: PageHeader,
): void => {
  pdf.addPage();
  pdf.outline.addItem(`${eyebrow}: ${title}`);
  drawText(pdf, eyebrow.toUpperCase(), {
    style: 'eyebrow',
    y: MARGIN,
    characterSpacing: 0.8,
  });
  drawText(pdf, title, { style: 'title' });
  if (description) {
    drawText(pdf, description, { style: 'body', y: pdf.y + 4 });
  }
  pdf.y += description ? BLOCK_GAP : BLOCK_GAP / 2;
};

/** The self-assessment used for the introduction and for each review. */
export const addAssessmentPage = (
  pdf: Pdf,
  strings: JournalStrings,
  page: PageHeader & { questions: string[] },
): void => {
  addPageWithHeader(pdf, page);
  drawRatings(pdf, strings.ratings);
  page.questions.forEach(question => drawQuestion(pdf, question, 6));
};

export const addTrackerPage = (
  pdf: Pdf,
  strings: JournalStrings,
  weeks: Week[],
): void => {
  addPageWithHeader(pdf, strings.tracker);
  const top = pdf.y;
  const rowHeight = (CONTENT_BOTTOM - top) / weeks.length;
  weeks.forEach(({ label, title }, rowIndex) => {
    const y = top + (rowIndex + 0.5) * rowHeight;
    drawRule(pdf, top + rowIndex * rowHeight);
    drawText(pdf, label, { style: 'eyebrow', y, baseline: 'middle' });
    drawText(pdf, title, {
      style: 'heading',
      x: MARGIN + 84,
      y,
      baseline: 'middle',
    });
    drawCircles(pdf, daysInWeek, { right: CONTENT_RIGHT, y });
  });
};

const drawPracticeTable = (
  pdf: Pdf,
  labels: JournalStrings['week']['columns'],
): void => {
  const blankColumns = [
    { label: labels.date, x: MARGIN, width: 54 },
    { label: labels.practice, x: MARGIN + 68, width: 220 },
    { label: labels.minutes, x: MARGIN + 302, width: 50 },
  ];
  const moodColumn = { label: labels.mood, x: MARGIN + 368 };
  const headerY = pdf.y + 8;
  for (const { label, x } of [...blankColumns, moodColumn]) {
    drawText(pdf, label, { style: 'eyebrow', x, y: headerY });
  }
  const top = headerY + 8;
  const rowHeight = (CONTENT_BOTTOM - top) / daysInWeek;
  for (const rowNumber of range(1, daysInWeek + 1)) {
    const ruleY = top + rowNumber * rowHeight - 12;
    blankColumns.forEach(column => drawRule(pdf, ruleY, column));
    drawCircles(pdf, RATING_MAX, { right: CONTENT_RIGHT, y: ruleY - 10 });
  }
};

export const addWeekPages = (
  pdf: Pdf,
  strings: JournalStrings,
  week: Week,
): void => {
  addPageWithHeader(pdf, { eyebrow: week.label, title: week.title });
  drawCallout(pdf, strings.week.exercise, week.exercise);
  drawFields(pdf, [strings.week.intention, strings.week.goal]);
  drawPracticeTable(pdf, strings.week.columns);

  const { title, questions, notes } = strings.reflection;
  addPageWithHeader(pdf, { eyebrow: week.label, title });
  drawQuestion(pdf, week.question, 5);
  questions.forEach(question => drawQuestion(pdf, question, 3));
  drawText(pdf, notes, { style: 'heading' });
  drawDotGrid(pdf);
};
