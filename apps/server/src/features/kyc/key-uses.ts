import { sql } from 'kysely';
import { NIL } from 'uuid';
import { countByKey, type KeyedStores, type KeyUse } from '../../platform/key-uses.ts';
import { keyIdOf } from '../../platform/keyring.ts';
import { PHOTO_PURPOSE } from './submit-review.ts';

const AT_ONCE = 16;

/** A photo's key is written only in its file. */
async function eachPhoto(
  { db, files }: Omit<KeyedStores, 'keys'>,
  visit: (sealed: Buffer, fileKey: string) => unknown,
): Promise<void> {
  const photos = db.selectFrom('kyc_documents').select(['id', 'file_key']).orderBy('id').limit(AT_ONCE);
  for (let after: string | undefined = NIL; after; ) {
    const page: { id: string; file_key: string }[] = await photos.where('id', '>', after).execute();
    await Promise.all(page.map(async ({ file_key }) => visit(await files.get(file_key), file_key)));
    after = page.at(-1)?.id;
  }
}

const photoUse: KeyUse = {
  name: 'identity photos',
  inFiles: true,
  async count(stores) {
    const counts = new Map<string, number>();
    await eachPhoto(stores, (sealed) => counts.set(keyIdOf(sealed), (counts.get(keyIdOf(sealed)) ?? 0) + 1));
    return counts;
  },
  async move(stores) {
    const { files, keys } = stores;
    let moved = 0;
    await eachPhoto(stores, async (sealed, fileKey) => {
      if (keyIdOf(sealed) === keys.ids[0]) return;
      await files.put(fileKey, keys.seal(PHOTO_PURPOSE, keys.open(PHOTO_PURPOSE, sealed)));
      moved++;
    });
    return moved;
  },
};

export const keyUses: KeyUse[] = [
  photoUse,
  {
    name: 'new PINs awaiting a review',
    count: ({ db }) => countByKey(db, sql`select new_pin_hash as made from identity_reviews where state = 'pending'`),
    remedy: 'Decide those identity reviews.',
  },
];
