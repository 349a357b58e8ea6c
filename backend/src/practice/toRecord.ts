interface SyncedRow {
  userId: string;
  revision: number;
  updatedAt: Date;
}

/** A row as the API shows it. */
export const toRecord = <Row extends SyncedRow>({
  userId: _userId,
  revision: _revision,
  updatedAt,
  ...fields
}: Row): Omit<Row, keyof SyncedRow> & { updatedAt: string } => ({
  ...fields,
  updatedAt: updatedAt.toISOString(),
});
