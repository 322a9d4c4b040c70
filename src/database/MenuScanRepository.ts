import type { RecognizedLine } from '../domain/menu/recognizedPage';
import type { MenuScan, MenuScanPage } from '../domain/menuScan/menuScan';
import type { UserDatabase } from './userSchema';

export class MenuScanRepository {
  constructor(private readonly database: UserDatabase) {}

  /** Newest first. */
  listScans(): Promise<MenuScan[]> {
    return this.database.selectFrom('menuScan').selectAll().orderBy('createdAt', 'desc').execute();
  }

  async listPages(scanId: string): Promise<MenuScanPage[]> {
    const rows = await this.database
      .selectFrom('menuScanPage')
      .select(['photoFileName', 'width', 'height', 'lines'])
      .where('scanId', '=', scanId)
      .orderBy('pageIndex')
      .execute();
    return rows.map(row => ({ ...row, lines: JSON.parse(row.lines) as RecognizedLine[] }));
  }

  /** Creates `scan` unless it exists, and stores `pages` from `firstPageIndex` on. */
  async appendPages(scan: MenuScan, pages: readonly MenuScanPage[], firstPageIndex: number): Promise<void> {
    const rows = pages.map((page, index) => ({
      ...page,
      scanId: scan.id,
      pageIndex: firstPageIndex + index,
      lines: JSON.stringify(page.lines),
    }));
    await this.database.transaction().execute(async transaction => {
      await transaction.insertInto('menuScan').orIgnore().values(scan).execute();
      await transaction.insertInto('menuScanPage').values(rows).execute();
    });
  }

  async deleteScan(scanId: string): Promise<void> {
    await this.database.deleteFrom('menuScan').where('id', '=', scanId).execute();
  }
}
