/** Returns `value` if it is one of `choices`, or the first choice if it is unset. */
export function parseOption<Choice extends string>(
  name: string,
  value: string | null | undefined,
  choices: readonly [Choice, ...Choice[]],
): Choice {
  if (!value) return choices[0];
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`${name}=${value} is not one of: ${choices.join(', ')}`);
  return choice;
}
