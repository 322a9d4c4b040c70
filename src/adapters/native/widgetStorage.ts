import type { WidgetStorage } from '../../services/WidgetStorage';
import NativeWidgetStorage from './specs/NativeWidgetStorage';

export const widgetStorage: WidgetStorage = {
  writeSnapshot: snapshot => NativeWidgetStorage.writeSnapshot(JSON.stringify(snapshot)),
  deleteSnapshot: () => NativeWidgetStorage.deleteSnapshot(),
};
