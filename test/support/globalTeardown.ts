import {dropDatabase} from '../../dev/database';

export default function globalTeardown() {
  return dropDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
