import type { Scene } from '../types';

export const SECURITY_SCENES: Scene[] = [];
