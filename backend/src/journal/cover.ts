import { drawFields } from './blocks';
import { COLORS, drawText, MARGIN, PAGE_WIDTH, type Pdf } from './layout';
import type { JournalStrings } from './strings';

const drawLogo = (pdf: Pdf): void => {
  pdf.save().translate(MARGIN, MARGIN).scale(0.4);
  pdf.circle(60, 60, 60).fill(COLORS.tint);
  pdf.path('M42 56a18 18 0 0 1 36 0z').fill(COLORS.brand);
  pdf.lineCap('round').lineWidth(4.5);
  pdf.path('M31 65h58M42 75h36M53 85h14').stroke(COLORS.brand);
  pdf.restore();
};

const drawLandscape = (pdf: Pdf): void => {
  const { brand, highlight, tint } = COLORS;
  pdf.rect(0, 0, PAGE_WIDTH, 380).fill(tint);
  pdf.circle(390, 200, 150).fillColor(highlight, 0.12).fill();
  pdf.circle(390, 200, 110).fillColor(highlight, 0.2).fill();
  pdf.circle(390, 200, 70).fillColor(highlight, 1).fill();
  pdf.rect(0, 225, PAGE_WIDTH, 155).fill(tint);
  pdf.rect(0, 225, PAGE_WIDTH, 155).fillColor(brand, 0.14).fill();
  pdf
    .path('M0 120C70 70 150 105 205 160S290 220 335 225H0z')
    .path('M595 115C530 100 500 205 440 225H595z')
    .fillColor(brand, 0.3)
    .fill();
  pdf.path('M0 312C100 296 250 305 350 380H0z').fillColor(brand, 0.45).fill();
  pdf.fillOpacity(1).lineCap('round').lineWidth(8);
  pdf.path('M320 250h140M348 274h84M374 298h32').stroke(highlight);
};

const drawSeatedFigure = (pdf: Pdf): void => {
  pdf.circle(150, 190, 21).fill(COLORS.brand);
  pdf.strokeColor(COLORS.brand).lineCap('round').lineJoin('round');
  pdf.path('M150 238v60').lineWidth(42).stroke();
  pdf.path('M132 233l-22 47l-28 20M168 233l22 47l28 20').lineWidth(15).stroke();
  pdf.path('M145 305l-55 13l80 10M155 305l55 13l-80 10').lineWidth(22).stroke();
};

export const addCoverPage = (pdf: Pdf, strings: JournalStrings): void => {
  pdf.addPage();
  drawLogo(pdf);
  drawText(pdf, 'Remanso', {
    style: 'logotype',
    x: MARGIN + 60,
    y: MARGIN + 12,
  });
  drawText(pdf, strings.title, { style: 'display', y: 170 });
  drawText(pdf, strings.subtitle, { style: 'subtitle' });

  pdf.save().translate(0, 300);
  drawLandscape(pdf);
  drawSeatedFigure(pdf);
  pdf.restore();

  pdf.y = 730;
  drawFields(pdf, [strings.owner, strings.startDate]);
};
