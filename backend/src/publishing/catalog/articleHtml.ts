import { rehype } from 'rehype';
import rehypeSanitize, { defaultSchema } from 'rehype-sanitize';

const WORDS_A_MINUTE = 200;

const cleaner = rehype()
  .data('settings', { fragment: true })
  .use(rehypeSanitize, {
    ...defaultSchema,
    tagNames: [
      ...defaultSchema.tagNames!,
      'figure',
      'figcaption',
      'u',
      'mark',
    ].filter(tag => !['input', 'source'].includes(tag)),
    attributes: {
      a: ['href'],
      img: ['src', 'alt'],
      ol: ['start'],
      td: ['colSpan', 'rowSpan'],
      th: ['colSpan', 'rowSpan'],
      '*': ['lang', 'title'],
    },
    protocols: { href: ['http', 'https', 'mailto'], src: ['http', 'https'] },
    strip: ['script', 'style', 'title', 'template', 'noscript', 'iframe'],
  })
  .freeze();

/** Keeps the text, its structure, links and images, and nothing that can run. */
export const sanitise = (html: string): string =>
  String(cleaner.processSync(html)).trim();

export const readingSeconds = (html: string): number => {
  const words = html.replace(/<[^<>]*>/g, ' ').match(/\S+/g)?.length ?? 1;
  return Math.ceil((words / WORDS_A_MINUTE) * 60);
};
