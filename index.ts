import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createCareAdapters } from './adapters/care';
import { createCoreAdapters } from './adapters/core';
import { registerHeadlessTasks } from './adapters/headless';
import { createPremiumAdapters } from './adapters/premium';
import { createReminderAdapters } from './adapters/reminders';
import { createSecurityAdapters } from './adapters/security';
import { createWidgetAdapters } from './adapters/widgets';
import { App } from './App';
import { createServices } from './services/createServices';

const coreAdapters = createCoreAdapters();
const services = createServices({
  ...coreAdapters,
  ...createReminderAdapters(),
  ...createCareAdapters(),
  ...createSecurityAdapters(),
  ...createPremiumAdapters(coreAdapters.fileStore),
  ...createWidgetAdapters(),
});

registerHeadlessTasks(services);
registerRootComponent(() => createElement(App, { services }));
