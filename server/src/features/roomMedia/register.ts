import type { FeatureHost } from '../../core';

export function registerRoomMedia(_host: FeatureHost): void {}
