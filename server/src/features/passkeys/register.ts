import type { FeatureHost } from '../../core';

export function registerPasskeys(_host: FeatureHost): void {}
