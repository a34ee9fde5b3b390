import type { LocalRecord } from '@/services/outbox/pending-records';
import { findWebUrl } from '@/utils/links';

export type Wish = LocalRecord<'wishItems'>;
export type GiftIdea = LocalRecord<'giftIdeas'>;
export type WishFilter = 'all' | 'viewer' | 'partner' | 'got';
/** What the partner has done to a wish since the viewer chose to get it. */
export type WishChange = 'deleted' | 'got';

/** A row of a wish has the wish's `id`, which swipe to delete uses. */
export type WishlistRow =
  | { id: string; kind: 'wish'; wish: Wish }
  | { id: string; kind: 'giftIdea'; giftIdea: GiftIdea }
  | { id: string; kind: 'newGiftIdea' };

/** Returns `linkText`, or null if it has a web address. */
export function getShopName({ linkText }: Wish | GiftIdea): string | null {
  return linkText && !findWebUrl(linkText) ? linkText : null;
}

export function getWishChange({ wishItemId }: GiftIdea, wishes: Wish[]): WishChange | undefined {
  if (!wishItemId) return undefined;
  const wish = wishes.find(({ id }) => id === wishItemId);
  if (!wish) return 'deleted';
  return wish.got ? 'got' : undefined;
}

/** An idea for an open wish shows on that wish's card, and has a row only if it has a note. */
function buildGiftIdeaRows(giftIdeas: GiftIdea[], wishes: Wish[]): WishlistRow[] {
  const rows = giftIdeas
    .filter((giftIdea) => !giftIdea.wishItemId || giftIdea.note || getWishChange(giftIdea, wishes))
    .map((giftIdea): WishlistRow => ({ id: giftIdea.id, kind: 'giftIdea', giftIdea }));
  return [...rows, { id: 'new-gift-idea', kind: 'newGiftIdea' }];
}

/** Returns the open wishes that match `filter`, any gift ideas, and then the fulfilled wishes. */
export function buildWishlistRows(
  wishes: Wish[],
  giftIdeas: GiftIdea[],
  filter: WishFilter,
  viewerId: string,
): WishlistRow[] {
  const predicates: Record<WishFilter, (wish: Wish) => boolean> = {
    all: () => true,
    viewer: ({ ownerId }) => ownerId === viewerId,
    partner: ({ ownerId }) => ownerId !== viewerId,
    got: ({ got }) => got,
  };
  const wishRows = wishes
    .filter(predicates[filter])
    .map((wish) => ({ id: wish.id, kind: 'wish', wish }) as const);
  return [
    ...wishRows.filter(({ wish }) => !wish.got),
    ...(filter === 'partner' ? buildGiftIdeaRows(giftIdeas, wishes) : []),
    ...wishRows.filter(({ wish }) => wish.got),
  ];
}
