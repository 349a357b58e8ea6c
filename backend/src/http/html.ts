import { escape } from 'lodash-es';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | number;

const render = (part: Part): string => {
  if (Array.isArray(part)) {
    return part.map(render).join('');
  }
  return part instanceof Html ? part.markup : escape(String(part));
};

/** A template in which every value stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(render)));
