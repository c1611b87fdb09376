import type { FeatureHost } from '../../core';

export function registerWatch(_host: FeatureHost): void {}
