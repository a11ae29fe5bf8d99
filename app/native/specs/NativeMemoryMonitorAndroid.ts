import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to ActivityManager.MemoryInfo.lowMemory. */
  isLowMemory(): Promise<boolean>;
  /** Emits the level of each ComponentCallbacks2.onTrimMemory call. */
  readonly onTrimMemory: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MemoryMonitorAndroid');
