import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Opens the share sheet. absolutePath must be in a directory of file_provider_paths.xml. */
  shareFile(absolutePath: string, mimeType: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileShareAndroid');
