import type { FeatureHost } from '../../core';

export function registerNearby(_host: FeatureHost): void {}
