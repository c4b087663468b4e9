import {PackingError} from './varints';

export interface Range {
  name: string;
  lowest: number;
  highest: number;
}

const VARYING = 0;
const STEADY = 1;

// Steps 0, -1, 1, -2 … become 0, 1, 2, 3 …, so that a small step back is a small number too.
const fold = (step: number): number => (step < 0 ? -2 * step - 1 : 2 * step);

const outOfRange = ({name, lowest, highest}: Range): PackingError =>
  new PackingError(
    `${name} must be a whole number from ${lowest} to ${highest}`,
  );

/** Adds a column: its form, its first value, then each step, or one step if all are the same. */
export function writeColumn(
  numbers: number[],
  values: readonly number[],
  range: Range,
): void {
  const {lowest, highest} = range;
  const formAt = numbers.push(STEADY) - 1;
  const firstStepAt = formAt + 2;
  let previous = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    if (!(value >= lowest && value <= highest && value % 1 === 0)) {
      throw outOfRange(range);
    }
    const step = fold(value - previous);
    if (index > 1 && step !== numbers[firstStepAt]) {
      numbers[formAt] = VARYING;
    }
    numbers.push(step);
    previous = value;
  }
  if (numbers[formAt] === STEADY) {
    numbers.splice(firstStepAt + 1);
  }
}

export class ColumnReader {
  private position = 0;

  constructor(private readonly numbers: readonly number[]) {}

  number(range: Range): number {
    const value = this.numbers[this.position++] ?? NaN;
    if (!(value >= range.lowest && value <= range.highest)) {
      throw outOfRange(range);
    }
    return value;
  }

  column(count: number, range: Range): number[] {
    const form = this.number({
      name: "A column's form",
      lowest: VARYING,
      highest: STEADY,
    });
    const written = form === STEADY ? Math.min(count, 2) : count;
    const {numbers, position} = this;
    this.position += written;
    if (this.position > numbers.length) {
      throw new PackingError('A batch is cut short');
    }
    const {lowest, highest} = range;
    const values: number[] = [];
    let value = 0;
    let step = 0;
    for (let index = 0; index < count; index++) {
      if (index < written) {
        const folded = numbers[position + index] ?? 0;
        step = folded % 2 === 0 ? folded / 2 : -(folded + 1) / 2;
      }
      value += step;
      if (value < lowest || value > highest) {
        throw outOfRange(range);
      }
      values.push(value);
    }
    return values;
  }

  end(): void {
    if (this.position < this.numbers.length) {
      throw new PackingError('A batch goes on after its last column');
    }
  }
}
