import type { Scene } from '../types';

export const IMPORTS_SCENES: Scene[] = [];
