import type { FeatureHost } from '../../core';

export function registerPosts(_host: FeatureHost): void {}
