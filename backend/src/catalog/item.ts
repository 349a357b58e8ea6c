import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import type { ByLanguage } from '@remanso/core/model/language';
import type { TermKind } from '@remanso/core/model/vocabulary';
import { isLocked } from '@remanso/core/rules/access';
import { servedLanguage } from '@remanso/core/rules/language';
import { groupBy, mapValues } from 'lodash-es';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { noteDelivery } from '../learning/deliveries';
import { imageUrl } from '../media/images';
import { hasMembership } from '../membership/entitlements';
import { readDetails, type Body } from './details';

const readableBodies = (
  card: ContentCard,
  bodies: Body[],
  member: boolean,
): ByLanguage<string> | null => {
  if (bodies.length === 0 || isLocked(card, member)) {
    return null;
  }
  const written = bodies.map(({ language }) => language);
  return Object.fromEntries(
    bodies
      .filter(
        ({ language }) =>
          servedLanguage(written, language, member) === language,
      )
      .map(({ language, html }) => [language, html]),
  );
};

/** A published item, with only the bodies that the account may read. */
export const readItem = async (
  context: Context,
  userId: string,
  id: string,
): Promise<ContentItem> => {
  const { db, catalog, settings } = context;
  const card = catalog.card(id);
  if (!card || card.withdrawn) {
    throw new Refusal('not_found');
  }
  const [{ posterKey, tags, cues, bodies, ...details }, member] =
    await Promise.all([readDetails(db, id), hasMembership(context, userId)]);
  const bodyHtml = readableBodies(card, bodies, member);
  if (bodyHtml) {
    await noteDelivery(db, userId, id);
  }
  const tagsOf = (...kinds: TermKind[]): string[] =>
    tags.filter(({ kind }) => kinds.includes(kind)).map(tag => tag.id);

  return {
    ...card,
    ...details,
    heroUrl: imageUrl(settings.PUBLIC_URL, posterKey, 'hero'),
    props: tagsOf('prop'),
    topics: tagsOf('area', 'subject', 'breath', 'family'),
    timelines: mapValues(groupBy(cues, 'language'), timeline =>
      timeline.map(({ poseId, startSec }) => ({ poseId, startSec })),
    ),
    bodyHtml,
    lessons:
      card.lessonIds?.flatMap(lesson => catalog.card(lesson) ?? []) ?? [],
  };
};
