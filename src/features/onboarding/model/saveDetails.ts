import {driverSchema, isMotorised} from '@waybill/contract';
import {cacheDriver} from '@/entities/driver/model/driverQuery';
import type {Account} from '@/shared/account/account';
import {UPLOAD_TIMEOUT_MS} from '@/shared/api/api';
import type {Details} from './detailsSchema';

export async function saveProfile(
  account: Account,
  {profile}: Details,
): Promise<void> {
  await cacheDriver(
    account,
    await account.api(driverSchema, {
      method: 'POST',
      url: '/drivers',
      data: profile,
    }),
  );
}

export async function saveVehicle(
  account: Account,
  {vehicle, licence}: Details,
): Promise<void> {
  const data = new FormData();
  for (const [name, value] of Object.entries(vehicle)) {
    data.append(name, String(value));
  }
  if (licence && licence !== 'onFile' && isMotorised(vehicle.type)) {
    licence.appendTo(data, 'licencePhoto');
  }
  const driver = await account.api(driverSchema, {
    method: 'POST',
    url: '/vehicles',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await cacheDriver(account, driver);
}
