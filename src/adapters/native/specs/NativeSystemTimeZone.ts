import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Minutes east of UTC in the system's current time zone. */
  getUtcOffsetMinutes(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemTimeZone');
