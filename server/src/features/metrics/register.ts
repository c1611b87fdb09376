import type { FeatureHost } from '../../core';

export function registerMetrics(_host: FeatureHost): void {}
