import type { FeatureHost } from '../../core';

export function registerRewards(_host: FeatureHost): void {}
