export type Pdf = PDFKit.PDFDocument;

// All lengths are in PDF points. The page size is A4.
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const MARGIN = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;
export const CONTENT_BOTTOM = 770;

export const COLORS = {
  brand: '#28795D',
  tint: '#E8F5E8',
  highlight: '#FFD54F',
  ink: '#1A202C',
  muted: '#616F84',
  rule: '#C5CEDA',
};

const TEXT_STYLES = {
  display: { font: 'bold', size: 44, color: COLORS.ink },
  title: { font: 'bold', size: 28, color: COLORS.ink },
  logotype: { font: 'bold', size: 20, color: COLORS.brand },
  subtitle: { font: 'regular', size: 16, color: COLORS.muted },
  heading: { font: 'bold', size: 12.5, color: COLORS.ink },
  body: { font: 'regular', size: 12, color: COLORS.ink },
  eyebrow: { font: 'bold', size: 10, color: COLORS.brand },
  caption: { font: 'regular', size: 9.5, color: COLORS.muted },
};

interface TextOptions extends PDFKit.Mixins.TextOptions {
  style: keyof typeof TEXT_STYLES;
  /** Defaults to `MARGIN`. */
  x?: number;
  /** Defaults to `pdf.y`. */
  y?: number;
}

/** Wraps at the right margin unless `width` is set, and moves `pdf.y` below the text. */
export const drawText = (
  pdf: Pdf,
  text: string,
  { style, x = MARGIN, y = pdf.y, ...options }: TextOptions,
): void => {
  const { font, size, color } = TEXT_STYLES[style];
  pdf
    .font(font)
    .fontSize(size)
    .fillColor(color)
    .text(text, x, y, { width: CONTENT_RIGHT - x, lineGap: 4, ...options });
};

export const drawRule = (
  pdf: Pdf,
  y: number,
  { x = MARGIN, width = CONTENT_WIDTH } = {},
): void => {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.6)
    .stroke(COLORS.rule);
};
