import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {UsageError} from '../lib/runCommand';

/** Keeps other people's text from breaking a line or driving the terminal. */
export function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function table(rows: string[][]): string {
  const cells = rows.map(row => row.map(oneLine));
  const widths = (cells[0] ?? []).map((_cell, column) =>
    Math.max(...cells.map(row => row[column]?.length ?? 0)),
  );
  return cells
    .map(row =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

/** Readable by its owner alone, since these files hold personal data. */
export async function savePrivateFile(
  folder: string,
  name: string,
  contents: Buffer | string,
): Promise<void> {
  const path = join(folder, name);
  try {
    await mkdir(folder, {recursive: true});
    await writeFile(path, contents, {mode: 0o600});
  } catch (error) {
    throw new UsageError(`Cannot save ${path}: ${(error as Error).message}`);
  }
  console.log(`Saved ${path}`);
}
