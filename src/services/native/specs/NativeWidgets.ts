import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Renders both widgets from the database, off the main thread. */
  refresh(): void;
}

/** Null on iOS, which has no widgets. */
export default TurboModuleRegistry.get<Spec>('TeduhWidgets');
