/** @param {{ date: string }[]} lines At least one. */
export function periodOf(lines) {
  const dates = lines.map(({ date }) => date).sort();
  return { firstDate: dates[0], lastDate: dates[dates.length - 1] };
}
