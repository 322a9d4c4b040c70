import type { LiveInfo, LiveSnapshot } from '../domain/liveInfo/liveInfo';
import type { UserDatabase } from './userSchema';

export class LiveSnapshotRepository {
  constructor(private readonly database: UserDatabase) {}

  async listSnapshots(): Promise<LiveSnapshot[]> {
    const rows = await this.database.selectFrom('liveSnapshot').selectAll().execute();
    return rows.map(({ info, fetchedAt }) => ({ info: JSON.parse(info) as LiveInfo, fetchedAt }));
  }

  async saveSnapshot({ info, fetchedAt }: LiveSnapshot): Promise<void> {
    await this.database
      .replaceInto('liveSnapshot')
      .values({ cityId: info.city, info: JSON.stringify(info), fetchedAt })
      .execute();
  }
}
