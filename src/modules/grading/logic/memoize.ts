const MAX_ENTRY_COUNT = 500;

/** Caches `compute`. An exercise's expansions repeat a few dozen words hundreds of times. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
