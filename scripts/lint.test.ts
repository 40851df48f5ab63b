import {spawnSync} from 'node:child_process';

function rulesBrokenBy(code, path) {
  const {stdout} = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename',
      path,
      '--format=json',
    ],
    {input: code},
  );
  return JSON.parse(stdout)[0].messages.map(message => message.ruleId);
}

test('refuses, in app code, what Hermes lacks', () => {
  const lacking = [
    'Intl.DisplayNames',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
    'new Intl.NumberFormat().formatToParts(1)',
    'crypto.randomUUID()',
    'Buffer',
    'document',
  ];

  const broken = rulesBrokenBy(
    `export default [${lacking}];`,
    'src/shared/sample.ts',
  );

  expect(broken).toEqual(
    lacking.map(() => expect.stringMatching(/^no-restricted-/)),
  );
});

test.each([
  ['src/features/jobs/sample.ts', '@/features/offers/ui/OfferCard'],
  ['src/shared/sample.ts', '@/entities/job/model/route'],
  ['src/app/sample.ts', '@/platform/files'],
  ['server/src/sample.ts', '../../dev/database'],
])('refuses an import from %s of %s', (path, imported) => {
  expect(rulesBrokenBy(`import '${imported}';`, path)).toEqual([
    'import-x/no-restricted-paths',
  ]);
});
