import type {Query} from '../database/database';

export async function saveImage(
  query: Query,
  path: string,
  bytes: Buffer,
): Promise<void> {
  await query(
    `INSERT INTO images (path, bytes) VALUES ($1, $2)
     ON CONFLICT (path) DO UPDATE SET bytes = excluded.bytes`,
    [path, bytes],
  );
}

export async function deleteImage(query: Query, path: string): Promise<void> {
  await query('DELETE FROM images WHERE path = $1', [path]);
}
