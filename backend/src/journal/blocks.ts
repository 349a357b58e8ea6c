import { range } from 'lodash-es';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  drawRule,
  drawText,
  MARGIN,
  type Pdf,
} from './layout';
import type { JournalStrings } from './strings';

export const BLOCK_GAP = 26;
const CIRCLE_SPACING = 24;
export const RATING_MAX = 5;
const CIRCLE_RADIUS = 9.5;
const LINE_SPACING = 28;
const DOT_SPACING = CONTENT_WIDTH / 30;
const COLUMN_GAP = 32;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;

const getColumnX = (columnIndex: number): number =>
  MARGIN + columnIndex * (COLUMN_WIDTH + COLUMN_GAP);

/** Draws `count` numbered circles that end at `right` and are centred on `y`. */
export const drawCircles = (
  pdf: Pdf,
  count: number,
  { right, y }: { right: number; y: number },
): void => {
  for (const number of range(1, count + 1)) {
    const x = right - CIRCLE_RADIUS - (count - number) * CIRCLE_SPACING;
    pdf.circle(x, y, CIRCLE_RADIUS).lineWidth(0.8).stroke(COLORS.rule);
    drawText(pdf, String(number), {
      style: 'caption',
      x: x - CIRCLE_RADIUS,
      y,
      width: 2 * CIRCLE_RADIUS,
      align: 'center',
      baseline: 'middle',
    });
  }
};

/** Draws two labelled blanks side by side. */
export const drawFields = (pdf: Pdf, labels: [string, string]): void => {
  const top = pdf.y;
  const ruleY = top + 40;
  labels.forEach((label, columnIndex) => {
    const x = getColumnX(columnIndex);
    drawText(pdf, label, { style: 'caption', x, y: top });
    drawRule(pdf, ruleY, { x, width: COLUMN_WIDTH });
  });
  pdf.y = ruleY + BLOCK_GAP;
};

export const drawQuestion = (
  pdf: Pdf,
  question: string,
  lineCount: number,
): void => {
  drawText(pdf, question, { style: 'heading' });
  for (const lineNumber of range(1, lineCount + 1)) {
    drawRule(pdf, pdf.y + lineNumber * LINE_SPACING);
  }
  pdf.y += lineCount * LINE_SPACING + BLOCK_GAP;
};

/** The box fits a `text` of two lines. */
export const drawCallout = (pdf: Pdf, label: string, text: string): void => {
  const top = pdf.y;
  const height = 86;
  const padding = 18;
  const inset = { x: MARGIN + padding, width: CONTENT_WIDTH - 2 * padding };
  pdf.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 14).fill(COLORS.tint);
  drawText(pdf, label, { style: 'eyebrow', y: top + padding, ...inset });
  drawText(pdf, text, { style: 'body', ...inset });
  pdf.y = top + height + BLOCK_GAP;
};

export const drawRatings = (
  pdf: Pdf,
  { title, legend, labels }: JournalStrings['ratings'],
): void => {
  drawText(pdf, title, { style: 'heading' });
  drawText(pdf, legend, { style: 'caption' });
  const top = pdf.y + 4;
  const rowHeight = 32;
  labels.forEach((label, index) => {
    const x = getColumnX(index % 2);
    const y = top + (Math.floor(index / 2) + 0.5) * rowHeight;
    drawText(pdf, label, { style: 'body', x, y, baseline: 'middle' });
    drawCircles(pdf, RATING_MAX, { right: x + COLUMN_WIDTH, y });
  });
  pdf.y = top + Math.ceil(labels.length / 2) * rowHeight + BLOCK_GAP;
};

/** Fills the page from `pdf.y` to `CONTENT_BOTTOM`. */
export const drawDotGrid = (pdf: Pdf): void => {
  // A dash pattern with round caps is far smaller in the file than one circle per dot.
  const dashLength = 0.01;
  pdf.save().lineCap('round').lineWidth(1.6);
  pdf.dash(dashLength, { space: DOT_SPACING - dashLength });
  for (const y of range(pdf.y + 12, CONTENT_BOTTOM, DOT_SPACING)) {
    pdf.moveTo(MARGIN, y).lineTo(CONTENT_RIGHT + 1, y);
  }
  pdf.stroke(COLORS.rule).restore();
};
