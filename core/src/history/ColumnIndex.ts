/** Assigns each security code a column. A column is never reassigned, so days built at different times line up. */
export class ColumnIndex {
  private readonly columns = new Map<string, number>();

  get size(): number {
    return this.columns.size;
  }

  assignColumn(code: string): number {
    let column = this.columns.get(code);
    if (column === undefined) {
      column = this.columns.size;
      this.columns.set(code, column);
    }
    return column;
  }

  /** In column order. */
  listCodes(): string[] {
    return [...this.columns.keys()];
  }
}
