import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
	setSecure(isSecure: boolean): void;
}

// Null on iOS, where `AppDelegate` covers every screen in the app switcher.
export default TurboModuleRegistry.get<Spec>('NativeScreenPrivacy');
