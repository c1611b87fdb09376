import type { FeatureHost } from '../../core';

export function registerSafety(_host: FeatureHost): void {}
