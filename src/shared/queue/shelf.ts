import {parseJson} from '@waybill/contract';
import {ignore} from '@/shared/lib/ignore';
import type {Files, KeyValueStorage} from '@/shared/services';
import {entrySchema, type Entry} from './entry';

/** Where the queue keeps its entries: one key for each, and one file for each signature. */
export interface Shelf {
  /** What was there on opening, oldest first. */
  found: Entry[];
  /** These are left as they are, for a later version or a technician to read. */
  unreadableCount: number;
  newId(): string;
  put(entry: Entry, pngBase64?: string): Promise<void>;
  readPng(entry: Entry): Promise<string>;
  remove(entries: Entry[]): Promise<void>;
}

function pngName(id: string): string {
  return `${id}.png`;
}

export async function openShelf(
  storage: KeyValueStorage,
  files: Files,
): Promise<Shelf> {
  const ids = (await storage.keys()).sort((a, b) => Number(a) - Number(b));
  const read = await Promise.all(
    ids.map(async id =>
      parseJson(entrySchema, (await storage.get(id).catch(ignore)) ?? ''),
    ),
  );
  const found = read.filter(entry => entry !== undefined);
  // Counted from the keys, so that an unreadable entry's id is never given out again.
  let lastId = Math.max(0, ...ids.map(id => Number(id) || 0));

  // A file is written before its entry and removed after it, so a crash can leave one behind.
  const wanted = new Set(ids.map(pngName));
  const strays = (await files.names().catch(() => [])).filter(
    name => !wanted.has(name),
  );
  await Promise.all(strays.map(name => files.remove(name).catch(ignore)));

  return {
    found,
    unreadableCount: ids.length - found.length,
    newId: () => String(++lastId),

    async put(entry, pngBase64) {
      if (pngBase64 !== undefined) {
        await files.writeBase64(pngName(entry.id), pngBase64);
      }
      // Checked now, while the driver can still be told, rather than on the next start.
      await storage.set(entry.id, JSON.stringify(entrySchema.parse(entry)));
    },

    readPng: entry => files.readBase64(pngName(entry.id)),

    async remove(entries) {
      await storage.removeMany(entries.map(entry => entry.id));
      for (const {id, kind} of entries) {
        if (kind === 'signature') {
          await files.remove(pngName(id)).catch(ignore);
        }
      }
    },
  };
}
