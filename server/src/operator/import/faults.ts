import {UsageError} from '../../lib/runCommand';
import {oneLine} from '../output';

export interface Fault {
  line: number;
  column: string;
  message: string;
}

export function refuseFile(reason: string): never {
  throw new UsageError(`${reason}\nNothing was booked.`);
}

export function refuseIfAny(faults: Fault[]): void {
  const lines = faults
    .toSorted((a, b) => a.line - b.line)
    .map(({line, column, message}) =>
      oneLine(`Line ${line}, column ${column}: ${message}`),
    );
  if (lines.length > 0) {
    refuseFile(lines.join('\n'));
  }
}
