import {idSchema} from '@waybill/contract';
import {Command} from 'commander';
import {UsageError} from '../lib/runCommand';
import {savePrivateFile} from './output';
import {withDatabase} from './withDatabase';

async function saveLicence(typed: string, {out}: {out: string}): Promise<void> {
  const name = typed.trim().toLowerCase();
  const [driver] = await withDatabase(({query}) =>
    query<{id: string; photo: Buffer | null}>(
      `SELECT drivers.id, bytes AS photo FROM drivers
       LEFT JOIN vehicles ON driver_id = drivers.id
       LEFT JOIN images ON path = licence_photo_path
       WHERE drivers.id = $1 OR auth_user_id = (SELECT id FROM accounts WHERE email = $2)`,
      [idSchema.safeParse(name).data, name],
    ),
  );
  if (!driver) {
    throw new UsageError(`No driver has the id or email "${name}".`);
  }
  if (!driver.photo) {
    throw new UsageError(
      'This driver has no licence photo. A bike needs none.',
    );
  }
  await savePrivateFile(out, `licence-${driver.id}.jpg`, driver.photo);
}

export const licenceCommand = new Command('licence')
  .description("save a driver's licence photo")
  .argument('<driver>', "the driver's email or id")
  .option('--out <folder>', 'where to save it', 'exports')
  .action(saveLicence);
