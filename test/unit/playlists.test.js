import { applyItemEdit } from '@remanso/core/rules/playlists';
import fc from 'fast-check';
import { without } from 'lodash-es';
import { expect, test } from 'vitest';

const contentId = fc.constantFrom(...'abcdefgh');
const itemIdsArbitrary = fc.uniqueArray(contentId);
const editArbitrary = fc.record({
  type: fc.constantFrom('add', 'remove', 'move'),
  contentId,
  index: fc.nat(9),
});

const checkProperty = assertion =>
  fc.assert(fc.property(itemIdsArbitrary, editArbitrary, assertion), {
    seed: 1,
    numRuns: 500,
  });

test('applying an edit twice equals applying it once', () => {
  checkProperty((itemIds, edit) => {
    const editedIds = applyItemEdit(itemIds, edit);
    expect(applyItemEdit(editedIds, edit)).toEqual(editedIds);
  });
});

test('an edit preserves the other items and their order', () => {
  checkProperty((itemIds, edit) => {
    expect(without(applyItemEdit(itemIds, edit), edit.contentId)).toEqual(
      without(itemIds, edit.contentId),
    );
  });
});

test('an edit never creates a duplicate', () => {
  checkProperty((itemIds, edit) => {
    const editedIds = applyItemEdit(itemIds, edit);
    expect(new Set(editedIds).size).toBe(editedIds.length);
  });
});
