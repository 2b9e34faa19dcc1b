import type { Clock } from '../interfaces/device';

export const systemClock: Clock = { getNow: () => new Date().getTime() };
