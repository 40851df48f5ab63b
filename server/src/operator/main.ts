import {Command} from 'commander';
import {runCommand} from '../lib/runCommand';
import {importCommand} from './import/command';
import {licenceCommand} from './licence';
import {payoutsCommand} from './payouts';
import {proofCommand} from './proof';

// npm runs scripts from the project's root, but paths are typed where the operator stands.
process.chdir(process.env.INIT_CWD ?? '.');

runCommand(() =>
  new Command('npm run operator --')
    .description('What psql cannot do. docs/operator.md walks through a day.')
    .addCommand(importCommand)
    .addCommand(licenceCommand)
    .addCommand(proofCommand)
    .addCommand(payoutsCommand)
    .parseAsync(),
);
