import {API_LIMITS, ApiError} from '../../domain/api';
import {formatCount} from '../../domain/format/count';

const {listItems, requestValues, nesting} = API_LIMITS;

const tooMuch = (rule: string): ApiError =>
  new ApiError('tooLarge', `That is too much to send. ${rule}.`);

/**
 * Checks one request's JSON, whole or in parts, before any schema sees it. yup reads every item of
 * a list before it minds the length, and prints a value of the wrong type indented at each level,
 * so a few megabytes could cost it minutes, or all the memory.
 */
export function createSizeGuard(): (json: unknown) => void {
  let values = 0;
  const check = (value: unknown, level: number): void => {
    if (typeof value !== 'object' || value === null) {
      return;
    }
    const items = Object.values(value);
    values += items.length;
    if (level > nesting) {
      throw tooMuch(`A request has at most ${nesting} levels`);
    }
    if (items.length > listItems) {
      throw tooMuch(`A list has at most ${formatCount(listItems)} items`);
    }
    if (values > requestValues) {
      throw tooMuch(
        `A request has at most ${formatCount(requestValues)} values`,
      );
    }
    items.forEach(item => check(item, level + 1));
  };
  return json => check(json, 1);
}
