import type { Localized } from './language';

export const TERM_KINDS = [
  'pose',
  'breath',
  'style',
  'family',
  'area',
  'prop',
  'subject',
] as const;
export type TermKind = (typeof TERM_KINDS)[number];

export interface Term {
  id: string;
  kind: TermKind;
  name: Localized;
  sanskrit: string | null;
  aliases: string[];
  /** The families that a pose belongs to, such as inversions. */
  families: string[];
  /** A style that is offered only on Remanso. */
  exclusive: boolean;
}
