import type { FeatureHost } from '../../core';

export function registerRooms(_host: FeatureHost): void {}
