import type { FeatureHost } from '../../core';

export function registerLudo(_host: FeatureHost): void {}
