import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Both methods redraw the widgets. */
export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): void;
  deleteSnapshot(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStorage');
