import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createProductionServices } from './src/services/productionServices';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
