import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { ContentRepository } from '../database/ContentRepository';
import type { City } from '../domain/cities/city';
import { guideSchema, type ContentPack, type Guide } from '../domain/content/contentPack';
import { buildDishSearchIndex, type DishSearchIndex } from '../domain/dishSearch/buildDishSearchIndex';
import { buildMenuIndex, type MenuIndex } from '../domain/menu/buildMenuIndex';
import { dictionarySchema } from '../domain/menu/dictionary';
import type { Services } from '../services/Services';

export type DictionaryState =
  { status: 'loading' | 'failed' } | { status: 'ready'; menuIndex: MenuIndex; searchIndex: DishSearchIndex };

/** The installed content pack. */
export class ContentStore {
  version = 0;
  dictionary: DictionaryState = { status: 'loading' };
  private loadedGuide: Guide | null = null;

  constructor(
    private readonly repository: ContentRepository,
    private readonly services: Pick<Services, 'bundledContent' | 'clock'>,
  ) {
    makeObservable<this, 'loadedGuide'>(this, {
      version: observable,
      dictionary: observableRef,
      loadedGuide: observableRef,
      citiesById: computed({ keepAlive: true }),
    });
  }

  get guide(): Guide {
    if (!this.loadedGuide) {
      throw new Error('ContentStore.guide was read before loadGuide resolved.');
    }
    return this.loadedGuide;
  }

  get citiesById(): ReadonlyMap<string, City> {
    return new Map(this.guide.cities.map(city => [city.id, city]));
  }

  /** A row that refers to a city which is no longer in the pack is kept, under a general name. */
  getCityName(cityId: string): string {
    return this.citiesById.get(cityId)?.nameEn ?? 'China';
  }

  async loadGuide(): Promise<void> {
    await this.readGuide().catch(() => this.rebuildFromBundle());
  }

  async loadDictionary(): Promise<void> {
    const readDictionary = () => this.repository.readTables(dictionarySchema.keyof().options);
    try {
      const tables = await readDictionary().catch(() => this.rebuildFromBundle().then(readDictionary));
      const menuIndex = buildMenuIndex(tables);
      const searchIndex = buildDishSearchIndex(menuIndex, this.guide.popularDishIds);
      runInAction(() => (this.dictionary = { status: 'ready', menuIndex, searchIndex }));
    } catch {
      runInAction(() => (this.dictionary = { status: 'failed' }));
    }
  }

  async installPack(pack: ContentPack): Promise<void> {
    await this.writePack(pack);
    await this.loadGuide();
    await this.loadDictionary();
  }

  private async readGuide(): Promise<void> {
    const version = await this.installBundleIfNewer();
    const guide = await this.repository.readTables(guideSchema.keyof().options);
    runInAction(() => {
      this.version = version;
      this.loadedGuide = guide;
    });
  }

  /** Resolves to the version that is installed afterwards. */
  private async installBundleIfNewer(): Promise<number> {
    const { bundledContent } = this.services;
    const { manifest } = bundledContent;
    const installed = await this.repository.readInstalledVersion();
    const isUsable = installed?.formatVersion === manifest.formatVersion;
    if (isUsable && installed.version >= manifest.version) {
      return installed.version;
    }
    try {
      await this.writePack(await bundledContent.loadPack());
      return manifest.version;
    } catch (error) {
      // On a full disk, the older content keeps the app working until the next start.
      if (isUsable) {
        return installed.version;
      }
      throw error;
    }
  }

  /** `content.db` holds nothing of the user's, so a damaged one is replaced. */
  private async rebuildFromBundle(): Promise<void> {
    await this.repository.deleteDatabase();
    await this.readGuide();
  }

  private writePack(pack: ContentPack): Promise<void> {
    return this.repository.installPack(pack, this.services.clock.getTimestamp());
  }
}
