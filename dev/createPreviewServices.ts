import { createServices, type Services } from '../services/createServices';
import { createCareStandIns } from './standIns/care';
import { createCoreStandIns } from './standIns/core';
import { createPremiumStandIns } from './standIns/premium';
import { createReminderStandIns } from './standIns/reminders';
import { createSecurityStandIns } from './standIns/security';
import { createWidgetStandIns } from './standIns/widgets';

const createStandIns = () => {
  const core = createCoreStandIns();
  return {
    ...core,
    ...createReminderStandIns(core),
    ...createCareStandIns(core),
    ...createSecurityStandIns(core),
    ...createPremiumStandIns(core),
    ...createWidgetStandIns(core),
  };
};

/** The app's services, together with the controls of their stand-ins. */
export type PreviewServices = Services & ReturnType<typeof createStandIns>;

export const createPreviewServices = (): PreviewServices => {
  const standIns = createStandIns();
  return { ...createServices(standIns), ...standIns } as PreviewServices;
};
