import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceServices } from '@/services/device/device-services';

const services = { ...deviceServices, timerWidgets: { syncWidgets: async () => undefined } };

preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
