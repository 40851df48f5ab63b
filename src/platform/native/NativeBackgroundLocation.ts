import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeFix = {
  latitude: number;
  longitude: number;
  accuracy: number;
  speed: number;
  ageMs: number;
};

export interface Spec extends TurboModule {
  /** Calling it again changes the pace. */
  start(fixIntervalMs: number, precise: boolean, tickMs: number): Promise<void>;
  stop(): void;
  readonly onFix: CodegenTypes.EventEmitter<NativeFix>;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BackgroundLocation');
