import sharp from 'sharp';
import {setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anApprovedDriver,
  anOnlineDriver,
  aPendingDriver,
  PROFILE,
  setDriverStatus,
  storedDriver,
  vehicleForm,
} from '../support/drivers';
import {refusal} from '../support/http';
import {aJob} from '../support/orders';

setUpBackend();

describe('a profile', () => {
  test('is not found before onboarding', async () => {
    expect(await (await anAccount()).get('/drivers/me')).toMatchObject(
      refusal(404, 'no_driver'),
    );
  });

  test('starts pending, offline and with a cap of five', async () => {
    const {body} = await (await anAccount()).post('/drivers', PROFILE);

    expect(body).toMatchObject({
      ...PROFILE,
      status: 'pending',
      online: false,
      maxActiveJobs: 5,
      vehicle: null,
    });
  });

  test('sent again resumes the same onboarding', async () => {
    const account = await anAccount();
    const first = await account.post('/drivers', PROFILE);

    const {body} = await account.post('/drivers', {
      ...PROFILE,
      fullName: '李明',
    });

    expect(body).toMatchObject({id: first.body.id, fullName: '李明'});
  });

  test('reads a changed phone number in the stored country', async () => {
    const driver = await aPendingDriver();

    const {body} = await driver.patch('/drivers/me', {
      phone: '030 / 23125-999',
    });

    expect(body.phone).toBe('+493023125999');
  });

  test.each([{status: 'approved'}, {maxActiveJobs: 50}])(
    'does not let a driver set %j',
    async change => {
      const driver = await aPendingDriver();

      expect(await driver.patch('/drivers/me', change)).toMatchObject(
        refusal(400, 'bad_request'),
      );
      expect(await storedDriver(driver)).toMatchObject({
        status: 'pending',
        max_active_jobs: 5,
      });
    },
  );
});

describe('going online', () => {
  test('works for an approved driver', async () => {
    const driver = await anApprovedDriver();

    expect(
      (await driver.patch('/drivers/me', {online: true})).body.online,
    ).toBe(true);
  });

  test.each(['pending', 'rejected', 'suspended'])(
    'is refused to a %s driver',
    async status => {
      const driver = await aPendingDriver();
      await setDriverStatus(driver, status, 'Blurred photo');

      expect(await driver.patch('/drivers/me', {online: true})).toMatchObject(
        refusal(403, 'not_approved'),
      );
    },
  );
});

describe('a vehicle', () => {
  async function register(vehicle) {
    const account = await anAccount();
    await account.post('/drivers', PROFILE);
    return account.post('/vehicles', vehicleForm(vehicle));
  }

  test('other than a bike needs a licence photo', async () => {
    expect(
      await register({type: 'motorcycle', licencePhoto: null}),
    ).toMatchObject(refusal(422, 'licence_required'));
  });

  test('that is a bike needs neither licence nor plate', async () => {
    const {body} = await register({
      type: 'bike',
      plate: '',
      licencePhoto: null,
    });

    expect(body.vehicle).toMatchObject({
      type: 'bike',
      plate: null,
      hasLicencePhoto: false,
    });
  });

  test('of another type sends the driver back to pending and offline', async () => {
    const driver = await anOnlineDriver();

    const {body} = await driver.post('/vehicles', vehicleForm({type: 'truck'}));

    expect(body).toMatchObject({status: 'pending', online: false});
  });

  test('of the same type keeps the approval', async () => {
    const driver = await anApprovedDriver();

    const {body} = await driver.post(
      '/vehicles',
      vehicleForm({plate: 'b-xy 99'}),
    );

    expect(body).toMatchObject({status: 'approved', vehicle: {plate: 'BXY99'}});
  });

  test('cannot change while the driver holds a job', async () => {
    const driver = await anOnlineDriver();
    await aJob(driver);

    expect(await driver.post('/vehicles', vehicleForm())).toMatchObject(
      refusal(409, 'has_active_jobs'),
    );
  });

  test('cannot change while the driver is suspended', async () => {
    const driver = await aPendingDriver();
    await setDriverStatus(driver, 'suspended');

    expect(
      await driver.post('/vehicles', vehicleForm({type: 'truck'})),
    ).toMatchObject(refusal(403, 'suspended'));
  });

  test('sent after a rejection resubmits the application', async () => {
    const driver = await aPendingDriver();
    await setDriverStatus(driver, 'rejected', 'Blurred photo');
    const before = await storedDriver(driver);

    const {body} = await driver.post('/vehicles', vehicleForm());

    expect(body).toMatchObject({status: 'pending', rejectionReason: null});
    expect(Date.parse(body.submittedAt)).toBeGreaterThan(
      Date.parse(before.submitted_at),
    );
  });
});

describe('a licence photo', () => {
  const sidewaysPhoto = () =>
    sharp({
      create: {width: 4000, height: 2000, channels: 3, background: 'grey'},
    })
      .withMetadata({orientation: 6})
      .withExifMerge({IFD0: {Make: 'Phone'}})
      .jpeg()
      .toBuffer();
  const storedPhotos = driver =>
    sql(`SELECT bytes FROM images WHERE path LIKE '%' || $1 || '%'`, [
      driver.id,
    ]);

  async function uploadSidewaysPhoto() {
    const driver = await aPendingDriver({
      vehicle: {licencePhoto: await sidewaysPhoto()},
    });
    const [{bytes}] = await storedPhotos(driver);
    return sharp(bytes).metadata();
  }

  test('is turned upright and reduced', async () => {
    expect(await uploadSidewaysPhoto()).toMatchObject({
      width: 800,
      height: 1600,
    });
  });

  test('loses its metadata', async () => {
    expect((await uploadSidewaysPhoto()).exif).toBeUndefined();
  });

  test('stays when the vehicle is edited without a new one', async () => {
    const driver = await aPendingDriver();

    const {body} = await driver.post(
      '/vehicles',
      vehicleForm({licencePhoto: null}),
    );

    expect(body.vehicle.hasLicencePhoto).toBe(true);
  });

  test('is erased when the driver changes to a bike', async () => {
    const driver = await aPendingDriver();

    await driver.post(
      '/vehicles',
      vehicleForm({type: 'bike', licencePhoto: null}),
    );

    expect(await storedPhotos(driver)).toEqual([]);
  });
});
