/** Rows in memory. A filter is a predicate, or the column values that a row must have. */
type Filter<Row> = Partial<Row> | ((row: Row) => boolean);

export class Table<Row extends object> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly primaryKey: (keyof Row)[]) {}

  saveRow(row: Row): void {
    this.rows.set(this.getKey(row), { ...row });
  }

  listRows(filter: Filter<Row> = {}): Row[] {
    const rows = [...this.rows.values()];
    if (typeof filter === 'function') return rows.filter(filter);
    const columns = Object.keys(filter) as (keyof Row)[];
    return rows.filter((row) => columns.every((column) => row[column] === filter[column]));
  }

  findRow(filter: Filter<Row>): Row | null {
    return this.listRows(filter)[0] ?? null;
  }

  updateRows(filter: Filter<Row>, values: Partial<Row>): void {
    for (const row of this.listRows(filter)) this.saveRow({ ...row, ...values });
  }

  deleteRows(filter: Filter<Row>): void {
    for (const row of this.listRows(filter)) this.rows.delete(this.getKey(row));
  }

  private getKey(row: Row): string {
    return JSON.stringify(this.primaryKey.map((column) => row[column]));
  }
}
