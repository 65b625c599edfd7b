/** A Markdown table whose headings are the rows' keys. */
export function toTable(rows: readonly Record<string, string>[]): string {
  const headings = Object.keys(rows[0] ?? {});
  const lines = [headings, headings.map(() => '---'), ...rows.map((row) => Object.values(row))];
  const widthOf = (column: number) => Math.max(...lines.map((line) => line[column]?.length ?? 0));
  return lines
    .map((line) => line.map((cell, column) => cell.padEnd(widthOf(column))))
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** `7/10 (70%)` */
export function toShare<Item>(items: readonly Item[], counts: (item: Item) => boolean): string {
  if (items.length === 0) return '-';
  const count = items.filter(counts).length;
  return `${count}/${items.length} (${Math.round((100 * count) / items.length)}%)`;
}
