import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceServices } from '@/services/device/device-services';
import { registerWidgets } from '@/widgets/register-widgets';

const services = { ...deviceServices, timerWidgets: registerWidgets(deviceServices) };

preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
