import type { FeatureHost } from '../../core';

export function registerEvents(_host: FeatureHost): void {}
