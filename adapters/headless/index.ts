import type { Services } from '../../services/createServices';

export const registerHeadlessTasks = (_services: Services): void => {};
