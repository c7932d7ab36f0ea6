import { InputError } from '../errors';
import type { CellParser } from './cells';
import type { Finding, Place } from './findings';

/** One row of a file. A bad cell is recorded and reading goes on, so that one run reports every fault. */
export class Row<Column extends string> {
  constructor(
    readonly place: Required<Omit<Place, 'column'>>,
    readonly text: (column: Column) => string,
    private readonly faults: Finding[],
  ) {}

  fault(column: Column, cause: string): void {
    this.faults.push({ ...this.place, column, cause });
  }

  /** Null for an empty or faulty cell. */
  optional<T>(column: Column, parse: CellParser<T>): T | null {
    const text = this.text(column);
    if (text === '') return null;
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.fault(column, error.message);
      return null;
    }
  }

  required<T>(column: Column, parse: CellParser<T>): T | null {
    if (this.text(column) === '') this.fault(column, 'must not be empty');
    return this.optional(column, parse);
  }
}
