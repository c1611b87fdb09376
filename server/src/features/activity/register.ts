import type { FeatureHost } from '../../core';

export function registerActivity(_host: FeatureHost): void {}
