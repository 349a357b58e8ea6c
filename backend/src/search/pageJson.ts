import type { ContentCard } from '@remanso/core/model/catalog';
import type { ContentPage } from '@remanso/core/model/search';

const COMMA = Buffer.from(',');
const OPENING = Buffer.from('{"items":[');

const encoded = new WeakMap<ContentCard, Buffer>();

const bytesOf = (card: ContentCard): Buffer => {
  let bytes = encoded.get(card);
  if (!bytes) {
    bytes = Buffer.from(JSON.stringify(card));
    encoded.set(card, bytes);
  }
  return bytes;
};

/** A page as JSON. Each card is encoded once, since that costs more than finding it. */
export const pageJson = ({ items, ...rest }: ContentPage): Buffer => {
  const parts: Buffer[] = [OPENING];
  for (const card of items) {
    if (parts.length > 1) {
      parts.push(COMMA);
    }
    parts.push(bytesOf(card));
  }
  parts.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(parts);
};
