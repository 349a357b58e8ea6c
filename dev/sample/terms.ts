import type { TermChange } from '@remanso/core/validation/publishing';
import { shippedTerms } from '../../backend/src/vocabulary/shipped';
import type { Words } from './words';

const exclusiveStyle = (
  id: string,
  nameEn: string,
  nameEs: string,
): TermChange => ({ id, kind: 'style', nameEn, nameEs, exclusive: true });

export const EXCLUSIVE_STYLES = [
  exclusiveStyle('stillwater', 'Stillwater', 'Aguaquieta'),
  exclusiveStyle('ember-flow', 'Ember Flow', 'Flow de brasas'),
  exclusiveStyle('moonwater', 'Moonwater', 'Agualuna'),
];

const NAMES = new Map<string, Words>([
  ...shippedTerms().map(({ id, name }) => [id, [name.en, name.es!]] as const),
  ...EXCLUSIVE_STYLES.map(
    ({ id, nameEn, nameEs }) => [id, [nameEn!, nameEs!]] as const,
  ),
]);

export const nameOf = (termId: string): Words => NAMES.get(termId)!;
